import {DONATION_FORM, serveDonations} from '../donations/donationServer';
import {
  LESSON,
  UNIT_KEY,
  advancePlayback,
  getPlayback,
} from '../playback/playbackSupport';
import {flushAsyncWork, restartTestCore} from '../support/createTestCore';
import {createAccountBackend} from './accountBackend';
import {EMAIL, launchDevice, launchSignedInDevice, signIn} from './devices';

let backend;
let core;
beforeEach(() => {
  backend = createAccountBackend();
});

async function signInAsAnotherAccount() {
  backend.invalidateTokens(EMAIL, 'token_expired');
  await core.sync.syncNow();
  await signIn(core, 'other@example.org');
}

describe.each([
  ['sign-out', () => core.account.signOut()],
  ['deletion', () => core.account.deleteAccount()],
  ['sign-in of another account', signInAsAnotherAccount],
])('after %s', (_, leaveAccount) => {
  beforeEach(async () => {
    core = await launchSignedInDevice(backend);
  });

  async function changeLearner() {
    await flushAsyncWork();
    await leaveAccount();
    await flushAsyncWork();
  }

  test('the player is empty', async () => {
    await core.playback.playUnit(UNIT_KEY);

    await changeLearner();

    expect(getPlayback(core).lesson).toBeNull();
    expect(core.services.audioPlayer.isPlaying).toBe(false);
  });

  test('a PDF opens at its first page', async () => {
    core.playback.documentViews.updateView(LESSON.id, {page: 2});
    await jest.advanceTimersByTimeAsync(2000);

    await changeLearner();
    const {documentViews} = (await restartTestCore(core)).playback;
    await documentViews.load();

    expect(documentViews.getView(LESSON.id).page).toBe(1);
  });

  test("the next learner's first lesson is celebrated", async () => {
    core.completions.mark(UNIT_KEY);
    await changeLearner();
    core.achievements.dismissCelebration();

    core.completions.mark(UNIT_KEY);
    await flushAsyncWork();

    expect(core.store.getState().achievements.celebration).not.toBeNull();
  });

  test('the edition is the standard one', async () => {
    core.tracks.followSchedule('daf_yomi');
    core.tracks.setEdition('bavli', 'chavruta');

    await changeLearner();

    expect((await restartTestCore(core)).tracks.getEdition('bavli')).toBe(
      'standard',
    );
  });

  test('the donation and its receipt details are gone', async () => {
    serveDonations(core.services.server);
    await core.donations.submit(DONATION_FORM);

    await changeLearner();

    expect(core.donations.getDraft()).toBeNull();
    expect(await core.storage.listKeys('donations/')).toEqual([]);
  });

  test('no join request or city is remembered', async () => {
    core.services.server.on('POST /memberships/{id}/join-requests', () => {});
    await core.community.requestToJoin('1', {name: 'דוד', contact: EMAIL});
    await core.community.setArea({kind: 'city', city: 'חיפה'});

    await changeLearner();

    expect(
      (await restartTestCore(core)).store.getState().community,
    ).toMatchObject({area: null, requestedMembershipIds: []});
  });
});

test("signing in keeps the anonymous learner's edition", async () => {
  core = await launchDevice(backend);
  core.tracks.setEdition('bavli', 'chavruta');

  await signIn(core);

  expect(core.tracks.getEdition('bavli')).toBe('chavruta');
});

test.each(['records/owner', 'records/ownerCopy'])(
  "repairing %s keeps the signed-in learner's edition and donation",
  async (ownerKey) => {
    core = await launchSignedInDevice(backend);
    core.tracks.setEdition('bavli', 'chavruta');
    serveDonations(core.services.server);
    await core.donations.submit(DONATION_FORM);
    await flushAsyncWork();
    const donationKeys = await core.storage.listKeys('donations/');
    core.services.keyValueStorage.values.set(ownerKey, '{"userK');

    core = await restartTestCore(await restartTestCore(core));

    expect(core.tracks.getEdition('bavli')).toBe('chavruta');
    expect(await core.storage.listKeys('donations/')).toEqual(donationKeys);
  },
);

test('signing out during playback uploads the latest position', async () => {
  core = await launchSignedInDevice(backend);
  await core.playback.playUnit(UNIT_KEY);
  await advancePlayback(core, 7);

  expect(await core.account.signOut()).toBe(true);

  expect(backend.getRecords(EMAIL, 'progress_entries')).toMatchObject([
    {position_seconds: 7},
  ]);
});
