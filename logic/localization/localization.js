import {I18n} from 'i18n-js';

import {formatNumber} from './formatNumber';
import about from './he/about.json';
import account from './he/account.json';
import book from './he/book.json';
import bookmarks from './he/bookmarks.json';
import common from './he/common.json';
import community from './he/community.json';
import dates from './he/dates.json';
import donate from './he/donate.json';
import downloads from './he/downloads.json';
import lesson from './he/lesson.json';
import library from './he/library.json';
import more from './he/more.json';
import progress from './he/progress.json';
import reminders from './he/reminders.json';
import settings from './he/settings.json';
import today from './he/today.json';
import tracks from './he/tracks.json';

const he = {
  about,
  account,
  book,
  bookmarks,
  common,
  community,
  dates,
  donate,
  downloads,
  lesson,
  library,
  more,
  progress,
  reminders,
  settings,
  today,
  tracks,
};

const i18n = new I18n({he}, {locale: 'he', defaultLocale: 'he'});

// Hebrew has a dual form. A key without `zero` or `two` falls back to `other`.
const PLURAL_KEYS = {0: 'zero', 1: 'one', 2: 'two'};
i18n.pluralization.register('he', (_, count) => [
  PLURAL_KEYS[count] ?? 'other',
  'other',
]);

/**
 * `values` fills `%{name}` placeholders. `values.count` also selects the plural
 * form, and `%{formattedCount}` is that count with thousands separators.
 */
export function getTranslation(key, values) {
  return i18n.t(
    key,
    values?.count === undefined
      ? values
      : {...values, formattedCount: formatNumber(values.count)},
  );
}

/** The text for an error's `code`: from `<area>.errors`, then `common.errors`. */
export function getErrorText(error, area = 'common') {
  return i18n.t(`${area}.errors.${error?.code}`, {
    defaults: [
      {scope: `common.errors.${error?.code}`},
      {scope: 'common.errors.unknown'},
    ],
  });
}
