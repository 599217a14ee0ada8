import structure from '../server/keviut/catalog/data/structure.json';
import {createBookBranches} from '../test/support/catalogStructure';
import {expect, test} from './support/fixtures';

for (const {key} of structure.books) {
  test(`the Jest fixture's tree of ${key} equals the server's`, async ({
    request,
    stack,
  }) => {
    const response = await request.get(`${stack.apiUrl}/books/${key}/units`);

    expect((await response.json()).branches).toEqual(createBookBranches(key));
  });
}
