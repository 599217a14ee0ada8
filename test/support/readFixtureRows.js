import {readFileSync} from 'node:fs';
import path from 'node:path';

/** Reads a CSV of test/fixtures, none of which has a quoted cell, as one object per row. */
export function readFixtureRows(fileName) {
  const text = readFileSync(
    path.join(__dirname, '../fixtures', fileName),
    'utf8',
  );
  const [header, ...rows] = text
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(','));
  return rows.map((row) =>
    Object.fromEntries(header.map((name, index) => [name, row[index]])),
  );
}
