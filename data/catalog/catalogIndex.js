/**
 * The index is the responses of `GET /catalog` and `GET /schedules` together.
 *
 * @typedef {object} CatalogIndex
 * @property {import('../api/schema').paths['/catalog']['get']['responses'][200]['content']['application/json']} catalog
 * @property {import('../api/schema').paths['/schedules']['get']['responses'][200]['content']['application/json']} schedules
 */

export const STANDARD_EDITION = 'standard';

/** Merges the rows of one work's editions. Its versions change when any edition's do. */
function mergeEditions(rows, collections) {
  const standardRow =
    rows.find((row) => row.edition === STANDARD_EDITION) ?? rows[0];
  const orderedRows = [
    standardRow,
    ...rows.filter((row) => row !== standardRow),
  ];
  return {
    ...standardRow,
    editions: orderedRows.map((row) => row.edition),
    collection_kind: collections.find(
      ({id}) => id === standardRow.collection_id,
    ).kind,
    units_version: orderedRows.map((row) => row.units_version).join('.'),
    lessons_version: orderedRows.map((row) => row.lessons_version).join('.'),
  };
}

/** @param {CatalogIndex} index */
export function createIndexState({catalog, schedules}) {
  const bookKeys = [...new Set(catalog.books.map((row) => row.key))];
  return {
    collections: catalog.collections,
    achievements: catalog.achievements,
    schedules,
    books: bookKeys.map((bookKey) =>
      mergeEditions(
        catalog.books.filter((row) => row.key === bookKey),
        catalog.collections,
      ),
    ),
  };
}
