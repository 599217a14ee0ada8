import {selectScheduleDate} from '../../data/device/selectors';
import {createTestCore, createTestServices} from '../support/createTestCore';

test('the date changes at midnight while the app is open', async () => {
  const core = await createTestCore({now: '2027-01-10T23:59:30+02:00'});

  await jest.advanceTimersByTimeAsync(30_000);

  expect(selectScheduleDate(core.store.getState())).toBe('2027-01-11');
});

test('the date is current after a return to the foreground', async () => {
  const core = await createTestCore();
  core.services.appState.setForeground(false);
  jest.setSystemTime(new Date('2027-01-13T08:00:00+02:00'));

  core.services.appState.setForeground(true);

  expect(core.store.getState().device.localDate).toBe('2027-01-13');
});

test.each([
  ['israel', '2027-01-11'],
  ['diaspora', '2027-01-10'],
])(
  'on a New York evening, the region %s has the schedule date %s',
  async (region, expectedDate) => {
    const services = createTestServices({now: '2027-01-10T20:00:00-05:00'});
    services.clock.setTimeZone('America/New_York');
    const core = await createTestCore({services});

    await core.settings.update({region});

    expect(selectScheduleDate(core.store.getState())).toBe(expectedDate);
  },
);

test.each([
  ['Asia/Jerusalem', true],
  ['Africa/Johannesburg', false],
])('at UTC+2 in %s, isOnIsraelTime is %s', async (timeZone, expected) => {
  const services = createTestServices();
  services.clock.setTimeZone(timeZone);

  const core = await createTestCore({services});

  expect(core.store.getState().device.isOnIsraelTime).toBe(expected);
});
