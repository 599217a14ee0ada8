import {
  createBookRows,
  createBookSections,
  omitEarlierBranches,
} from '../../logic/bookRows';
import structure from '../../server/keviut/catalog/data/structure.json';
import {createBookBranches} from '../support/catalogStructure';

function loadBook(bookKey) {
  const outline = createBookBranches(bookKey);
  const leavesByBranchKey = Object.fromEntries(
    outline.map(({key, leaves}) => [key, leaves]),
  );
  return {
    outline,
    leavesByBranchKey,
    sections: createBookSections(outline, leavesByBranchKey),
  };
}

test.each(structure.books.map((book) => book.key))(
  'the expanded rows of %s hold each listed leaf once, in order',
  (bookKey) => {
    const {outline, leavesByBranchKey, sections} = loadBook(bookKey);
    const expandedKeys = new Set(outline.map((branch) => branch.key));
    const expectedSeqs = outline
      .filter((branch) => branch.is_listed)
      .flatMap((branch) => branch.leaves.map((leaf) => leaf.seq))
      .sort((first, second) => first - second);

    const rows = createBookRows(sections, {
      leavesByBranchKey,
      expandedKeys,
      columnCount: 6,
    });

    expect(
      rows.flatMap((row) => row.leaves ?? []).map((leaf) => leaf.seq),
    ).toEqual(expectedSeqs);
    expect(new Set(rows.map((row) => row.key)).size).toBe(rows.length);
  },
);

test.each([
  [
    'bavli',
    {zeraim: 1, moed: 12, nashim: 7, nezikin: 8, kodashim: 11, tohorot: 1},
  ],
  ['yerushalmi', {zeraim: 11, moed: 1}],
])('the listed tractates of %s are grouped by order', (bookKey, expected) => {
  const {sections} = loadBook(bookKey);

  expect(
    Object.fromEntries(
      sections.map(({order, branches}) => [order, branches.length]),
    ),
  ).toEqual(expected);
});

test('a book that opens at a tractate starts with the one before it', () => {
  const [section] = omitEarlierBranches(
    loadBook('bavli').sections,
    'bavli/temurah',
  );

  expect(section.branches.slice(0, 2).map((branch) => branch.label_he)).toEqual(
    ['ערכין', 'תמורה'],
  );
});
