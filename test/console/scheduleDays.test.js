import {isPublishedBy, listShiftedDays} from '../../admin/src/scheduleDays';

const schedule = {
  start_date: '2027-01-01',
  units_per_day: 1,
  skips_shabbat: false,
};
const createLeaves = (keys) => [...keys].map((key) => ({key}));

test('a unit appended to the book first shifts the day that would restart the cycle', () => {
  const [firstDay] = listShiftedDays(
    {schedule, leaves: createLeaves('abc')},
    {schedule, leaves: createLeaves('abcd')},
    '2027-01-01',
  );

  expect(firstDay).toEqual({
    date: '2027-01-04',
    leavesBefore: [{key: 'a'}],
    leavesAfter: [{key: 'd'}],
  });
});

test('renaming a schedule shifts no day', () => {
  const leaves = createLeaves('abc');

  expect(
    listShiftedDays(
      {schedule, leaves},
      {schedule: {...schedule, name_he: 'אחר'}, leaves},
      '2027-01-01',
    ),
  ).toEqual([]);
});

test.each([
  ['2027-01-10T21:59:00Z', true],
  ['2027-01-10T22:00:00Z', false],
  [null, false],
])(
  'a lesson with published_at %s is available on 2027-01-10 in Israel: %s',
  (publishedAt, expected) => {
    expect(isPublishedBy({published_at: publishedAt}, '2027-01-10')).toBe(
      expected,
    );
  },
);
