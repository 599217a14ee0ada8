import fs from 'node:fs';
import path from 'node:path';

import {getTranslation} from '../../logic/localization/localization';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const STRINGS_DIRECTORY = path.join(ROOT_DIRECTORY, 'logic/localization/he');
const SOURCE_DIRECTORIES = [
  'adapters',
  'components',
  'data',
  'logic',
  'navigation',
  'pages',
];

const source = SOURCE_DIRECTORIES.flatMap((directory) =>
  fs
    .readdirSync(path.join(ROOT_DIRECTORY, directory), {recursive: true})
    .filter((name) => name.endsWith('.js'))
    .map((name) =>
      fs.readFileSync(path.join(ROOT_DIRECTORY, directory, name), 'utf8'),
    ),
).join('\n');

/** Returns `[key, texts]` pairs. The forms of a plural share one key. */
function listEntries(key, value) {
  if (typeof value === 'string') {
    return [[key, [value]]];
  }
  return 'other' in value
    ? [[key, Object.values(value)]]
    : Object.entries(value).flatMap(([name, child]) =>
        listEntries(`${key}.${name}`, child),
      );
}

const entries = fs
  .readdirSync(STRINGS_DIRECTORY)
  .flatMap((name) =>
    listEntries(
      path.basename(name, '.json'),
      require(path.join(STRINGS_DIRECTORY, name)),
    ),
  );
const keys = entries.map(([key]) => key);

function findAll(pattern) {
  return [...source.matchAll(pattern)].map((match) => match[1]);
}

/** Converts a key, in which `${...}` stands for any name, to a regular expression source. */
function toPattern(reference) {
  return reference.replace(/\$\{.*?\}/g, '\\w+').replaceAll('.', '\\.');
}

test('every key passed to getTranslation exists', () => {
  const references = findAll(
    /getTranslation\(\s*(?:[^'`(),]+\?\s*)?['`]([a-z]+\.(?:\$\{.*?\}|[\w.])+)/g,
  );
  const missingReferences = references.filter((reference) => {
    const pattern = new RegExp(`^${toPattern(reference)}$`);
    return !keys.some((key) => pattern.test(key));
  });

  expect(references.length).toBeGreaterThan(200);
  expect(missingReferences).toEqual([]);
});

test('the code refers to every key, or to the group that holds it', () => {
  const patterns = findAll(
    /(?<!testID[=:] ?\{?)['`]([a-z]+\.(?:\$\{.*?\}|[\w.])+)['`]/g,
  ).map((reference) => new RegExp(`^${toPattern(reference)}(\\.|$)`));
  // getErrorText selects these by the code that the server sends.
  const isErrorKey = (key) => /^\w+\.errors\./.test(key);

  expect(
    keys.filter(
      (key) =>
        !isErrorKey(key) && !patterns.some((pattern) => pattern.test(key)),
    ),
  ).toEqual([]);
});

test('no text has Latin letters or ASCII quotation marks', () => {
  const texts = entries.flatMap(([, forms]) => forms);

  expect(
    texts.filter((text) => /[a-z'"]/i.test(text.replace(/%\{\w+\}/g, ''))),
  ).toEqual([]);
});

test.each([
  [1, 'שיעור אחד'],
  [2, 'שני שיעורים'],
  [1018, '1,018 שיעורים'],
])('a count of %i lessons reads "%s"', (count, expectedText) => {
  expect(getTranslation('common.lessons', {count})).toBe(expectedText);
});
