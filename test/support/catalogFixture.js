// Serves the real catalog structure through the fake server, with a 600-second lesson for every unit.
import {createHash} from 'node:crypto';

import editorial from '../../server/keviut/catalog/data/editorial.json';
import schedules from '../../server/keviut/catalog/data/schedules.json';
import structure from '../../server/keviut/catalog/data/structure.json';
import {HttpError} from '../fakes/server';
import {createBookBranches} from './catalogStructure';

const LESSON_SECONDS = 600;

function computeHash(text) {
  return createHash('sha256').update(text).digest('hex');
}

function createId(name) {
  return computeHash(name).replace(
    /^(.{8})(.{4})(.{4})(.{4})(.{12}).*/,
    '$1-$2-$3-$4-$5',
  );
}

function getEditions(bookKey) {
  return editorial.books[bookKey].editions ?? ['standard'];
}

/** Returns the lesson that the fixture serves for the unit. */
export function createLesson(unitKey, edition = 'standard') {
  return {
    id: createId(`${unitKey} ${edition}`),
    unit_key: unitKey,
    edition,
    audio_path: `${computeHash(`${unitKey} ${edition} audio`)}.mp3`,
    audio_seconds: LESSON_SECONDS,
    audio_bytes: 4_800_000,
    pdf_path: `${computeHash(`${unitKey} ${edition} pdf`)}.pdf`,
    pdf_bytes: 200_000,
    published_at: '2026-01-01T00:00:00Z',
  };
}

function countListedLeaves(branches) {
  return branches
    .filter((branch) => branch.is_listed)
    .reduce((count, branch) => count + branch.leaves.length, 0);
}

function createCollections() {
  return Object.entries(editorial.collections).map(([kind, title], order) => ({
    id: createId(kind),
    title_he: title,
    kind,
    order,
  }));
}

function createSchedules() {
  const worldwideSchedules = schedules.map((schedule) => ({
    ...schedule,
    description_he: editorial.worldwide_schedule_descriptions[schedule.key],
    is_worldwide: true,
  }));
  const defaults = {
    is_worldwide: false,
    units_per_day: 1,
    skips_shabbat: false,
    skip_dates: [],
    seq_overrides: {},
  };
  return [...worldwideSchedules, ...editorial.own_schedules].map(
    (schedule) => ({id: createId(schedule.key), ...defaults, ...schedule}),
  );
}

function createBookRows(book, branches) {
  const labels = structure.label_kinds[editorial.books[book.key].label_kind];
  return getEditions(book.key).map((edition) => ({
    id: createId(`${book.key} ${edition}`),
    key: book.key,
    collection_id: createId(book.collection_kind),
    title_he: book.title_he,
    description_he: editorial.books[book.key].description_he,
    edition,
    unit_count: book.unit_count,
    listed_unit_count: countListedLeaves(branches),
    unit_singular_he: labels.singular_he,
    unit_plural_he: labels.plural_he,
    sponsor_text: null,
    units_version: '1',
    lessons_version: '1',
  }));
}

// Expanded once per test file, and copied for each server.
const BRANCHES_JSON = JSON.stringify(
  Object.fromEntries(
    structure.books.map(({key}) => [key, createBookBranches(key)]),
  ),
);

function createFixture() {
  const branchesByBookKey = JSON.parse(BRANCHES_JSON);
  const lessonsByBranchKey = new Map();
  const fixture = {
    version: 1,
    collections: createCollections(),
    books: structure.books.flatMap((book) =>
      createBookRows(book, branchesByBookKey[book.key]),
    ),
    achievements: editorial.achievements.map((achievement) => ({
      ...achievement,
    })),
    schedules: createSchedules(),
    branchesByBookKey,

    /** Returns the served array of a branch's lessons, which a test may change. */
    getLessons(branchKey) {
      const [bookKey] = branchKey.split('/');
      const branch = branchesByBookKey[bookKey]?.find(
        ({key}) => key === branchKey,
      );
      if (!branch) {
        throw new HttpError(404, 'not_found');
      }
      if (!lessonsByBranchKey.has(branchKey)) {
        const lessons = branch.leaves.flatMap((leaf) =>
          getEditions(bookKey).map((edition) =>
            createLesson(leaf.key, edition),
          ),
        );
        lessonsByBranchKey.set(branchKey, lessons);
      }
      return lessonsByBranchKey.get(branchKey);
    },

    setLessons(branchKey, lessons) {
      lessonsByBranchKey.set(branchKey, lessons);
      fixture.incrementVersion(branchKey.split('/')[0], 'lessons_version');
    },

    /** `field` is `units_version` or `lessons_version`. Call it after changing a tree or a lesson. */
    incrementVersion(bookKey, field) {
      fixture.version += 1;
      fixture.books
        .filter((book) => book.key === bookKey)
        .forEach((book) => (book[field] = String(Number(book[field]) + 1)));
    },
  };
  return fixture;
}

/** Registers the public catalog routes, and exposes their mutable data as `server.catalog`. */
export default function serveCatalog(server) {
  const fixture = createFixture();
  server.catalog = fixture;

  server.on('GET /catalog', () => {
    const {version, collections, books, achievements} = fixture;
    return {version: String(version), collections, books, achievements};
  });
  server.on('GET /schedules', () => fixture.schedules);
  server.on('GET /books/{book_key}/units', ({params}) => {
    const book = fixture.books.find(({key}) => key === params.book_key);
    if (!book) {
      throw new HttpError(404, 'not_found');
    }
    return {
      book_key: book.key,
      units_version: book.units_version,
      branches: fixture.branchesByBookKey[book.key],
    };
  });
  server.on('GET /lessons', ({query}) => ({
    branch_key: query.branch_key,
    lessons: fixture.getLessons(query.branch_key),
  }));
}
