import fc from 'fast-check';

import aliasesByTitle from '../../logic/search/aliases.json';
import {
  MAX_RESULT_COUNT,
  searchCatalog,
} from '../../logic/search/searchCatalog';
import {createSearchIndex} from '../../logic/search/searchIndex';
import {formatUnitTitle} from '../../logic/units';
import structure from '../../server/keviut/catalog/data/structure.json';
import {createBookBranches} from '../support/catalogStructure';

const branches = structure.books.flatMap(({key}) => createBookBranches(key));
const listedBranches = branches.filter((branch) => branch.is_listed);
const index = createSearchIndex(
  branches,
  Object.fromEntries(branches.map(({key, leaves}) => [key, leaves])),
);
const findResults = (query) => searchCatalog(index, query);
const describeResult = ({path, title}) =>
  [path[0], title].filter(Boolean).join(': ');

test.each([
  [['רמב"ם', 'רמב״ם', 'רמבם'], 'mishneh_torah'],
  [['בְּרָכוֹת', 'ברכות'], 'bavli/berakhot'],
  [
    ['ברכות יב', 'ברכות 12', 'ברכות י"ב', 'ברכות12', ' ברכות  יב.'],
    'bavli/berakhot/12',
  ],
])('T1: the queries %j have identical results', (queries, expectedKey) => {
  const expected = findResults(queries[0]);

  expect(expected[0].key).toBe(expectedKey);
  queries.forEach((query) => expect(findResults(query)).toEqual(expected));
});

test.each([
  ['ברכ', 'תלמוד בבלי: ברכות'],
  ['בבא ב', 'תלמוד בבלי: בבא בתרא'],
  ['ברכות ב', 'תלמוד בבלי: ברכות ב׳'],
  ['מסכת ברכות דף י״ב', 'תלמוד בבלי: ברכות י״ב'],
  ['מס׳ ברכות ד׳ י״ב', 'תלמוד בבלי: ברכות י״ב'],
  ['דף יב ברכות', 'תלמוד בבלי: ברכות י״ב'],
  ['ברכות יב ע״א', 'תלמוד בבלי: ברכות י״ב'],
  ['ברכות יב עמוד ב', 'תלמוד בבלי: ברכות י״ב'],
  ['שבת ד׳ ע״א', 'תלמוד בבלי: שבת ד׳'],
  ['שבת ב ע״ב', 'תלמוד בבלי: שבת ב׳'],
  ['שבת ע״א', 'תלמוד בבלי: שבת ע״א'],
  ['בבלי שבת עא', 'תלמוד בבלי: שבת ע״א'],
  ['שבת מב', 'תלמוד בבלי: שבת מ״ב'],
  ['ע״ז', 'תלמוד בבלי: עבודה זרה'],
  ['ע״ז ע״ו', 'תלמוד בבלי: עבודה זרה ע״ו'],
  ['ר״ה', 'תלמוד בבלי: ראש השנה'],
  ['ב"מ נט', 'תלמוד בבלי: בבא מציעא נ״ט'],
  ['נח', 'ילקוט שמעוני: פרשת נח'],
  ['פ׳ נח', 'ילקוט שמעוני: פרשת נח'],
  ['שמואל א', 'ילקוט שמעוני: שמואל א׳'],
  ['ירושלמי ברכות ה', 'תלמוד ירושלמי: ברכות ה׳'],
  ['ברכות ירושלמי', 'תלמוד ירושלמי: ברכות'],
  ['ברכות פרק ב', 'משנה: ברכות פרק ב׳'],
  ['ברכות פרק ב משנה ג', 'משנה: ברכות פרק ב׳'],
  ['אבות פ״ב', 'משנה: אבות פרק ב׳'],
  ['פרקי אבות 2', 'משנה: אבות פרק ב׳'],
  ['הלכות שבת', 'משנה ברורה: הלכות שבת'],
  ['רמב״ם שבת יד', 'משנה תורה לרמב״ם: הלכות שבת פרק י״ד'],
  ['רמב״ם תשובה 2', 'משנה תורה לרמב״ם: הלכות תשובה פרק ב׳'],
  ['הל׳ דעות פרק ג הלכה ב', 'משנה תורה לרמב״ם: הלכות דעות פרק ג׳'],
  ['מדע', 'משנה תורה לרמב״ם: ספר המדע'],
  ['הגדה', 'משנה תורה לרמב״ם: הלכות חמץ ומצה, נוסח ההגדה'],
  ['משנ״ב ער״ה', 'משנה ברורה: הלכות שבת סימן רע״ה'],
  ['משנה ברורה 23', 'משנה ברורה: הלכות ציצית סימנים כ״ב–כ״ד'],
  ['סימן יב', 'משנה ברורה: הלכות ציצית סימן י״ב'],
  ['סי׳ רמב', 'משנה ברורה: הלכות שבת סימן רמ״ב'],
  ['תניא לב', 'תניא: ליקוטי אמרים פרק ל״ב'],
  ['ליקוטי מוהרן תורה רפב', 'ליקוטי מוהר״ן: חלק ראשון (קמא) תורה רפ״ב'],
  ['ילקוט א׳פ״ה', 'ילקוט שמעוני: דברי הימים ב׳ רמז תתרפ״ה'],
  ['סנהדריין', 'תלמוד בבלי: סנהדרין'],
  ['מגלה ז', 'תלמוד בבלי: מגילה ז׳'],
  ['ברכות 999', 'תלמוד בבלי: ברכות'],
  ['משנה ברורה סימ', 'משנה ברורה'],
])('the first result of "%s" is %s', (query, expected) => {
  expect(findResults(query).map(describeResult)[0]).toBe(expected);
});

test('a name that occurs in several books has a result with a path for each', () => {
  expect(
    findResults('ברכות')
      .slice(0, 4)
      .map((result) => result.path),
  ).toEqual([
    ['תלמוד בבלי'],
    ['תלמוד ירושלמי'],
    ['משנה', 'סדר זרעים'],
    ['משנה תורה לרמב״ם', 'ספר אהבה'],
  ]);
});

test('spelling variants are only a fallback', () => {
  expect(findResults('שבועות').map((result) => result.title)).not.toContain(
    'שביעית',
  );
});

test('unlisted branches and their units are left out', () => {
  const bookKeys = ['סנהדרין', 'סנהדרין 5']
    .flatMap(findResults)
    .map((result) => result.bookKey);

  expect(bookKeys).toContain('bavli');
  expect(bookKeys).not.toContain('yerushalmi');
});

test('every alias finds its title', () => {
  const missedAliases = Object.entries(aliasesByTitle).flatMap(
    ([title, aliases]) =>
      aliases.filter(
        (alias) => !findResults(alias).some((result) => result.title === title),
      ),
  );

  expect(missedAliases).toEqual([]);
});

test('every listed branch and its last unit are found by their displayed titles', () => {
  const targets = listedBranches.flatMap((branch) => [
    {key: branch.key, title: branch.label_he},
    ...branch.leaves
      .slice(-1)
      .map((leaf) => ({key: leaf.key, title: formatUnitTitle(branch, leaf)})),
  ]);

  expect(
    targets.filter(
      ({key, title}) =>
        !findResults(title).some((result) => result.key === key),
    ),
  ).toEqual([]);
});

test.each([
  '',
  '   ',
  '"',
  'מסכת',
  'xyz',
  '(.*',
  'constructor',
  '0',
  'ב '.repeat(5000),
])('query %# has no results', (query) => {
  expect(findResults(query)).toEqual([]);
});

test('any text gives a bounded list of distinct results', () => {
  const character = fc.constantFrom(...'אבדהויכמסעפרשת   ״׳12\u05b8');
  fc.assert(
    fc.property(fc.string({unit: character}), (query) => {
      const keys = findResults(query).map((result) => result.key);
      expect(keys.length).toBeLessThanOrEqual(MAX_RESULT_COUNT);
      expect(new Set(keys).size).toBe(keys.length);
    }),
  );
});
