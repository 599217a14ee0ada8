export function createAnalyticsController() {
  return {track() {}};
}
