// One learner's use of the app, which writes every kind of stored value.
import {createAccountBackend} from '../account/accountBackend';
import {signIn} from '../account/devices';
import {DONATION_FORM, serveDonations} from '../donations/donationServer';
import {createLesson} from '../support/catalogFixture';
import {createTestServices, flushAsyncWork} from '../support/createTestCore';

export const PLAYED_LESSON = createLesson('bavli/berakhot/12', 'chavruta');
const DELETED_LESSON = createLesson('bavli/berakhot/13');
const SERVER_CLOCK_LEAD_MS = 60_000;

const LISTS_BY_ROUTE = {
  'GET /classes': [
    {
      id: 'class',
      title_he: 'הדף היומי',
      city_he: 'חיפה',
      venue_he: 'בית המדרש',
      lat: 32.8,
      lng: 34.99,
      weekday: 0,
      time: '20:30',
      contact_note: '',
    },
  ],
  'GET /memberships': [
    {
      id: 'membership',
      title_he: 'חבורת משנה',
      description_he: 'פעם בשבוע',
      open: true,
    },
  ],
  'GET /group-links': [
    {id: 'link', theme_he: 'הלכה', url: 'https://chat.example.org/a'},
  ],
  'GET /dedications': [
    {
      type: 'soul',
      name_text: 'שרה בת אברהם',
      display_from: '2027-01-04',
      display_to: '2027-01-17',
    },
  ],
};

/** Reduces the served catalog to a Bavli that has only Berakhot. */
function reduceCatalog(catalog) {
  const [root, tractate] = catalog.branchesByBookKey.bavli;
  const unitCount = tractate.leaf_count;
  catalog.branchesByBookKey.bavli = [
    {...root, leaf_count: unitCount},

    tractate,
  ];
  catalog.books = catalog.books
    .filter(({key}) => key === 'bavli')
    .map((book) => ({
      ...book,
      unit_count: unitCount,
      listed_unit_count: unitCount,
    }));
  catalog.schedules = catalog.schedules.filter(({key}) => key === 'daf_yomi');
}

/** Returns the services of a new device, with a server for `SESSION_STEPS`. */
export function createSessionServices() {
  const services = createTestServices();
  const {server} = services;
  reduceCatalog(server.catalog);
  createAccountBackend().serve(server);
  serveDonations(server);
  Object.entries(LISTS_BY_ROUTE).forEach(([route, items]) =>
    server.on(route, () => items),
  );
  server.on('POST /memberships/{id}/join-requests', () => undefined);
  return services;
}

const SESSION_STEPS = [
  (core) =>
    core.settings.update({
      theme: 'dark',
      showDedications: true,
      playbackRate: 1.25,
    }),
  (core) => core.reminders.enable('07:30'),
  (core) => core.tracks.setEdition('bavli', 'chavruta'),
  (core) => core.tracks.followSchedule('daf_yomi'),
  (core) =>
    core.tracks.followSelfPaced({
      bookKey: 'bavli',
      startUnitKey: 'bavli/berakhot/2',
      unitsPerDay: 1,
    }),
  (core) => core.completions.mark('bavli/berakhot/2'),
  (core) =>
    core.completions.markBulk(['bavli/berakhot/20', 'bavli/berakhot/21']),
  (core) => core.playback.playUnit(PLAYED_LESSON.unit_key),
  (core) => core.services.audioPlayer.advancePlayback(30),
  (core) => core.playback.togglePlay(),
  (core) => core.bookmarks.add(PLAYED_LESSON, 25, 'לחזור על הסוגיה'),
  (core) =>
    core.playback.documentViews.updateView(PLAYED_LESSON.id, {
      page: 2,
      scale: 2.5,
    }),
  () => jest.advanceTimersByTimeAsync(1000),
  (core) => core.downloads.enqueue(DELETED_LESSON, {isManual: true}),
  (core) => core.downloads.remove(DELETED_LESSON.id),
  (core) => signIn(core),
  (core) => core.community.openLists(),
  (core) => core.community.setArea({kind: 'city', city: 'חיפה'}),
  (core) =>
    core.community.requestToJoin('membership', {
      name: 'ישראל',
      contact: 'learner@example.org',
    }),
  (core) => core.donations.submit(DONATION_FORM),
  (core) => core.services.network.setState({isOnline: false}),
  (core) =>
    core.records.setServerTime(
      new Date(Date.now() + SERVER_CLOCK_LEAD_MS).toISOString(),
    ),
  (core) =>
    core.completions.mark('bavli/berakhot/3', {studyDate: '2027-01-09'}),
  (core) => core.completions.unmarkBulk(['bavli/berakhot/21']),
  (core) => core.downloads.enqueueUnit('bavli/berakhot/30', 'standard'),
];

/** Runs the session on `core`, and calls `onStepEnd` when each step's writes have settled. */
export async function runSession(core, onStepEnd = () => {}) {
  for (const runStep of SESSION_STEPS) {
    await runStep(core);
    await flushAsyncWork();
    onStepEnd();
  }
}
