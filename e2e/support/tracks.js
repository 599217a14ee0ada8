/** Follows a schedule, with `fields` (such as an earlier `started_at`) written over the follow record. */
async function followSchedule(app, scheduleKey, fields = {}) {
  await app.run(
    ({core}, [key, overrides]) => {
      core.tracks.followSchedule(key);
      const follow = core.store
        .getState()
        .records.follows.get(`schedule:${key}`);
      core.records.save('follows', {...follow, ...overrides});
    },
    [scheduleKey, fields],
  );
}

/** Moves the phone's clock forward by whole days, until the next restart. */
async function advanceDays(app, dayCount) {
  await app.run(
    ({core, services}, offsetMs) => {
      const getTime = services.clock.now;
      services.clock.now = () => getTime() + offsetMs;
      core.device.refreshDates();
    },
    dayCount * 24 * 60 * 60 * 1000,
  );
}

module.exports = {advanceDays, followSchedule};
