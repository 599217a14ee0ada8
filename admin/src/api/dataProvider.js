import {sendRequest} from './client';

function sendItemRequest(method, resource, id, body) {
  return sendRequest(method, `/admin/${resource}/{id}`, {
    params: {path: {id}},
    body,
  });
}

function getChangedFields(data, previousData = {}) {
  return Object.fromEntries(
    Object.entries(data).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(previousData[name]),
    ),
  );
}

async function getList(resource, {pagination, sort, filter}) {
  const query = {
    ...filter,
    page: pagination?.page,
    per_page: pagination?.perPage,
    sort: sort?.field,
    order: sort?.order.toLowerCase(),
  };
  const {items, total} = await sendRequest('GET', `/admin/${resource}`, {
    params: {query},
  });
  return {data: items, total};
}

/** react-admin's data provider for the `/admin` resources. */
export const dataProvider = {
  getList,
  getOne: async (resource, {id}) => ({
    data: await sendItemRequest('GET', resource, id),
  }),
  getMany: async (resource, {ids}) => ({
    data: await Promise.all(
      ids.map((id) => sendItemRequest('GET', resource, id)),
    ),
  }),
  create: async (resource, {data}) => ({
    data: await sendRequest('POST', `/admin/${resource}`, {body: data}),
  }),
  // Sending only the changes keeps another editor's change to a different field.
  update: async (resource, {id, data, previousData}) => ({
    data: await sendItemRequest(
      'PATCH',
      resource,
      id,
      getChangedFields(data, previousData),
    ),
  }),
  async delete(resource, {id, previousData}) {
    await sendItemRequest('DELETE', resource, id);
    return {data: previousData};
  },
};
