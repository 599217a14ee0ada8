/** The date that schedules follow: Israel's, or the device's in the diaspora. */
export function selectScheduleDate({device, settings}) {
  return settings.region === 'diaspora' ? device.localDate : device.israelDate;
}
