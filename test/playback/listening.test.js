import fc from 'fast-check';

import {
  PLAYBACK_RATES,
  createCount,
  getCountState,
  getPlayedSeconds,
  getResumePosition,
  getStartPosition,
  hasReachedCompletion,
} from '../../logic/listening';

const STARTED_AT = '2027-01-10T06:00:00.000Z';
const EARLIER = '2027-01-10T05:59:59.999Z';

function createCompletion(changes) {
  return {
    study_date: '2027-01-10',
    completed: true,
    completed_at: STARTED_AT,
    ...changes,
  };
}

test.each([
  [539.9, 600, false],
  [540, 600, true],
  [63, 70, true],
])('%d s of %d s reaches completion: %s', (listened, duration, expected) => {
  expect(hasReachedCompletion(listened, duration)).toBe(expected);
});

describe('getPlayedSeconds', () => {
  const rate = fc.constantFrom(...PLAYBACK_RATES);

  test('counts the media time of continuous playback at any rate and event interval', () => {
    fc.assert(
      fc.property(rate, fc.integer({min: 1, max: 600}), (value, seconds) => {
        expect(
          getPlayedSeconds({
            fromSeconds: 100,
            toSeconds: 100 + seconds * value,
            elapsedMs: seconds * 1000,
            rate: value,
          }),
        ).toBe(seconds * value);
      }),
    );
  });

  test('counts nothing for a jump of 15 s or more in either direction', () => {
    const jump = fc.oneof(
      fc.integer({min: 15, max: 3000}),
      fc.integer({min: -3000, max: -15}),
    );
    fc.assert(
      fc.property(rate, jump, (value, jumpSeconds) => {
        expect(
          getPlayedSeconds({
            fromSeconds: 3000,
            toSeconds: 3000 + jumpSeconds,
            elapsedMs: 1000,
            rate: value,
          }),
        ).toBe(0);
      }),
    );
  });
});

test.each([
  [100, 299_999, 100],
  [100, 300_000, 90],
  [4, 300_000, 0],
])(
  'a pause at %d s for %d ms resumes at %d s',
  (position, pausedMs, expected) => {
    expect(getResumePosition(position, pausedMs)).toBe(expected);
  },
);

test.each([
  ['no completion', [], 'open'],
  [
    'an earlier completion',
    [createCompletion({completed_at: EARLIER})],
    'open',
  ],
  ['a bulk mark', [createCompletion({study_date: null})], 'open'],
  ['a completion', [createCompletion()], 'recorded'],
  ['an undone completion', [createCompletion({completed: false})], 'revoked'],
  [
    'an undone and an active completion',
    [createCompletion({completed: false}), createCompletion()],
    'recorded',
  ],
])('the state of a count with %s', (_, completions, expected) => {
  expect(getCountState(STARTED_AT, completions)).toBe(expected);
});

test('a new count is open even when the clock is behind the last completion', () => {
  const completions = [createCompletion()];
  const count = createCount(completions, Date.parse(STARTED_AT) - 60_000);

  expect(getCountState(count.startedAt, completions)).toBe('open');
});

test.each([
  ['in progress', 200, [], 200],
  ['completed', 550, [createCompletion()], 0],
  ['played to its end', 599, [], 0],
  ['now shorter than its position', 900, [], 0],
])(
  'the start of a 600 s lesson that is %s',
  (_, position, completions, expected) => {
    const entry = {position_seconds: position, count_started_at: STARTED_AT};

    expect(getStartPosition(entry, completions, 600)).toBe(expected);
  },
);
