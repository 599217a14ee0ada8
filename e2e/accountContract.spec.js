// The app's API client and controllers against the real server. These are the
// responses that test/account/accountBackend.js models for the Jest tests.
const {
  createEmail,
  createWrongCode,
  readSignInCode,
  signIn,
} = require('./support/accounts');
const {expect, test} = require('./support/fixtures');

const UNIT_KEY = 'bavli/temurah/21';

/** Resolves to `{body}`, or to the `code` and `status` of the ApiError. */
function callApi(app, method, path, options) {
  return app.run(
    ({core}, request) =>
      core.api.anonymous[request.method](request.path, request.options).then(
        (body) => ({body}),
        ({code, status}) => ({code, status}),
      ),
    {method, path, options},
  );
}

function readRecords(app) {
  return app.run(({core}) => {
    const {completions, progressEntries, follows, bookmarks, unsentCount} =
      core.store.getState().records;
    const maps = [completions, progressEntries, follows, bookmarks];
    return {unsentCount, lists: maps.map((map) => Object.fromEntries(map))};
  });
}

test.beforeEach(({app}) => app.launch());

test('the server accepts and returns every record that the app creates', async ({
  app,
  secondApp,
  stack,
}) => {
  const email = createEmail();
  await app.run(async ({core}, unitKey) => {
    await core.tracks.followSchedule('daf_yomi');
    await core.tracks.followSelfPaced({
      bookKey: 'mishnah',
      startUnitKey: 'mishnah/zeraim/berakhot/1',
      unitsPerDay: 2,
    });
    await core.tracks.setEdition('bavli', 'chavruta');
    await core.playback.playUnit(unitKey, {positionSeconds: 7.5});
    const {lesson} = core.store.getState().playback;
    core.bookmarks.add(lesson, 7.5, 'רש״י ד״ה "אמר" 🙂');
    await core.playback.close();
    core.completions.mark(unitKey).undo();
    core.completions.markBulk(['bavli/temurah/2']);
  }, UNIT_KEY);

  await signIn(app, stack, email);
  await secondApp.launch();
  await signIn(secondApp, stack, email);

  const records = await readRecords(app);
  expect(records.lists.map((list) => Object.keys(list).length)).toEqual([
    2, 1, 2, 1,
  ]);
  expect(records.unsentCount).toBe(0);
  expect(await readRecords(secondApp)).toEqual(records);
});

test('a fast clock is corrected and an invalid record blocks nothing', async ({
  app,
  stack,
}) => {
  await signIn(app, stack, createEmail());

  const unsentKeys = await app.run(async ({core, services}, unitKey) => {
    services.clock.now = () => Date.now() + 60 * 60 * 1000;
    core.records.save(
      'completions',
      [unitKey, `${unitKey}\n`].map((key) => ({
        id: services.createUuid(),
        unit_key: key,
        study_date: null,
        completed: true,
        completed_at: new Date().toISOString(),
      })),
    );
    await core.sync.syncNow();
    const recordSet = core.records.getRecordSet();
    return recordSet.getUnsentRecords('completions').map((r) => r.unit_key);
  }, UNIT_KEY);

  expect(unsentKeys).toEqual([`${UNIT_KEY}\n`]);
});

test('wrong codes give invalid_code, then too_many_attempts', async ({
  app,
  stack,
}) => {
  const email = createEmail();
  await callApi(app, 'POST', '/auth/code', {body: {email}});
  const code = createWrongCode(await readSignInCode(stack, email));
  const results = [];

  for (let attempt = 0; attempt < 6; attempt += 1) {
    results.push(
      await callApi(app, 'POST', '/auth/verify', {body: {email, code}}),
    );
  }

  expect(results).toEqual([
    ...Array(5).fill({status: 401, code: 'invalid_code'}),
    {status: 429, code: 'too_many_attempts'},
  ]);
});

test('a renewed token works until sign-out revokes it', async ({
  app,
  stack,
}) => {
  const email = createEmail();
  await signIn(app, stack, email);
  const session = await app.run(({core}) => core.api.POST('/auth/renew'));
  const options = {headers: {Authorization: `Bearer ${session.token}`}};
  expect(session).toMatchObject({email, user_key: expect.any(String)});
  expect(await callApi(app, 'GET', '/progress', options)).toMatchObject({
    body: {cursor: 0, has_more: false},
  });

  await app.run(({core}) => core.account.signOut());

  await expect
    .poll(() => callApi(app, 'GET', '/progress', options))
    .toEqual({status: 401, code: 'token_revoked'});
});

test('the server accepts the analytics counts', async ({app, page}) => {
  const response = page.waitForResponse('**/api/analytics');

  await app.run(({core}) => core.analytics.flush());

  expect((await response).status()).toBe(204);
});
