import {
  createTestCore,
  flushAsyncWork,
  restartTestCore,
} from '../support/createTestCore';

const getMemberships = (core) =>
  core.store.getState().community.memberships.items;

async function reopenOffline(core) {
  core.services.network.setState({isOnline: false});
  const restartedCore = await restartTestCore(core);
  await restartedCore.community.openLists();
  return restartedCore;
}

test('a list above the storage value limit is cached whole', async () => {
  const core = await createTestCore();
  const memberships = Array.from({length: 500}, (_, index) => ({
    id: String(index),
    title_he: 'חבורה',
    description_he: 'א'.repeat(1000),
  }));
  core.services.server.on('GET /memberships', () => memberships);
  await core.community.openLists();
  expect(getMemberships(await reopenOffline(core))).toEqual(memberships);
});

test('a corrupt chunk reads as no cache', async () => {
  const core = await createTestCore();
  core.services.server.on('GET /memberships', () => [{id: '1'}]);
  await core.community.openLists();
  await core.services.keyValueStorage.setMany({'cache/memberships/0': '[{'});
  expect(getMemberships(await reopenOffline(core))).toBeNull();
});

test('an older response does not replace a newer one', async () => {
  const core = await createTestCore();
  const resolvers = [];
  core.services.server.on(
    'GET /memberships',
    () => new Promise((resolve) => resolvers.push(resolve)),
  );
  core.community.openLists();
  await flushAsyncWork();
  core.community.refresh();
  await flushAsyncWork();
  resolvers[1]([{id: 'newer'}]);
  await flushAsyncWork();
  resolvers[0]([{id: 'older'}]);
  await flushAsyncWork();
  expect(getMemberships(core)).toEqual([{id: 'newer'}]);
});

test('nothing is requested before the page is opened', async () => {
  const core = await createTestCore();
  const requestCount = core.services.server.requests.length;
  await core.community.refresh();
  expect(core.services.server.requests).toHaveLength(requestCount);
});

test('a cached list is in the store before the page is opened', async () => {
  const core = await createTestCore();
  const memberships = [{id: '1', title_he: 'חבורה', description_he: ''}];
  core.services.server.on('GET /memberships', () => memberships);
  await core.community.openLists();

  const restartedCore = await restartTestCore(core);

  expect(getMemberships(restartedCore)).toEqual(memberships);
});

test('a refresh with equal items keeps their identity', async () => {
  const core = await createTestCore();
  core.services.server.on('GET /memberships', () => [{id: '1'}]);
  await core.community.openLists();
  const firstItems = getMemberships(core);

  await core.community.refresh();

  expect(getMemberships(core)).toBe(firstItems);
});
