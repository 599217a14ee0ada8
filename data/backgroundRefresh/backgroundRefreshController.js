export function createBackgroundRefreshController({
  services,
  device,
  analytics,
  catalog,
  downloads,
  reminders,
  sync,
}) {
  /** Never rejects: a step that fails does not stop the others, and the next run repeats it. */
  async function run() {
    device.refreshDates();
    // The system allows about 30 s, so reminders are refilled without waiting for the network.
    await Promise.allSettled([
      reminders.refresh(),
      catalog.refresh(),
      sync.syncNow(),
    ]);
    // These depend on the schedules and follows that the first step may have changed.
    await Promise.allSettled([
      reminders.refresh(),
      downloads.prefetch(),
      analytics.flush(),
    ]);
  }

  function start() {
    services.backgroundFetch.schedule(run);
  }

  return {start, run};
}
