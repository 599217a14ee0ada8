// The fields of the cached catalog values that the app reads.
import {
  arrayOf,
  dictionaryOf,
  isBoolean,
  isCount,
  isDate,
  isPositive,
  isString,
  nullable,
  objectOf,
  oneOf,
} from '../storage/shapes';

export const isEdition = oneOf('standard', 'chavruta');

const hasIndexFields = objectOf({
  catalog: objectOf({
    collections: arrayOf(objectOf({id: isString, kind: isString})),
    books: arrayOf(
      objectOf({
        key: isString,
        title_he: isString,
        description_he: isString,
        edition: isEdition,
        unit_count: isCount,
        listed_unit_count: isCount,
        unit_singular_he: isString,
        unit_plural_he: isString,
        sponsor_text: nullable(isString),
        units_version: isString,
        lessons_version: isString,
      }),
    ),
    achievements: arrayOf(
      objectOf({
        code: isString,
        title_he: isString,
        rule: isString,
        threshold: isPositive,
      }),
    ),
  }),
  schedules: arrayOf(
    objectOf({
      key: isString,
      book_key: isString,
      name_he: isString,
      description_he: isString,
      is_worldwide: isBoolean,
      start_date: isDate,
      units_per_day: isPositive,
      skips_shabbat: isBoolean,
      skip_dates: arrayOf(isDate),
      seq_overrides: dictionaryOf(arrayOf(isCount)),
    }),
  ),
});

export function isIndex(value) {
  return (
    hasIndexFields(value) &&
    value.catalog.books.every((book) =>
      value.catalog.collections.some(({id}) => id === book.collection_id),
    )
  );
}

const hasOutlineFields = objectOf({
  version: isString,
  outline: arrayOf(
    objectOf({
      key: isString,
      parent_key: nullable(isString),
      label_he: isString,
      is_listed: isBoolean,
      first_seq: isCount,
      leaf_count: isCount,
    }),
  ),
});

export function isVersionedOutline(value) {
  return hasOutlineFields(value) && value.outline[0]?.parent_key === null;
}

export const isLeaves = arrayOf(
  objectOf({
    key: isString,
    label_he: isString,
    seq: isCount,
    number: nullable(isCount),
    last_number: nullable(isCount),
  }),
);

export const isLesson = objectOf({
  id: isString,
  unit_key: isString,
  edition: isEdition,
  audio_path: isString,
  audio_seconds: isPositive,
  audio_bytes: isCount,
  pdf_path: isString,
  pdf_bytes: isCount,
});

export const isVersionedLessons = objectOf({
  version: isString,
  lessons: arrayOf(isLesson),
});

export const isUnit = objectOf({
  key: isString,
  bookKey: isString,
  branchKey: isString,
  seq: isCount,
  title: isString,
});
