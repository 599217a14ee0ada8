const fs = require('node:fs');
const path = require('node:path');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const PHONE_OPTIONS = {
  viewport: {width: 390, height: 844},
  locale: 'he-IL',
  timezoneId: 'Asia/Jerusalem',
};

const PHONE_INSETS = {top: 47, bottom: 34};

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .flatMap((directory) =>
        EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
      )
      .find((candidate) => fs.existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

function getLaunchOptions() {
  return {
    executablePath: findChromium(),
    args: [
      '--autoplay-policy=no-user-gesture-required',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
    ],
  };
}

/** Shifts `Date` in every page of `context`. Timers and media run in real time. */
async function shiftClock(context, clockOffsetMs) {
  await context.addInitScript((offsetMs) => {
    const getNativeTime = Date.now;
    const getShiftedTime = () => getNativeTime() + offsetMs;
    Date.now = getShiftedTime;
    window.Date = new Proxy(Date, {
      construct: (target, args, newTarget) =>
        Reflect.construct(
          target,
          args.length > 0 ? args : [getShiftedTime()],
          newTarget,
        ),
    });
  }, clockOffsetMs);
}

// An override lasts as long as its DevTools session.
const sessionsByPage = new WeakMap();

async function setSafeAreaInsets(page, insets) {
  if (!sessionsByPage.has(page)) {
    sessionsByPage.set(page, await page.context().newCDPSession(page));
  }
  await sessionsByPage
    .get(page)
    .send('Emulation.setSafeAreaInsetsOverride', {insets});
}

module.exports = {
  PHONE_INSETS,
  PHONE_OPTIONS,
  getLaunchOptions,
  setSafeAreaInsets,
  shiftClock,
};
