import {createCore} from '../../data/createCore';
import createFakeServices from '../fakes';
import serveCatalog from './catalogFixture';

/** Sunday morning in Israel; the Daf Yomi is Temurah 21. */
const DEFAULT_NOW = '2027-01-10T08:00:00+02:00';
const MAX_ASYNC_DEPTH = 20;
const runningCores = new Set();

afterEach(() => {
  runningCores.forEach((core) => core.stop());
  runningCores.clear();
  jest.useRealTimers();
});

/** Runs pending promises and zero-delay timers without advancing the clock. */
export async function flushAsyncWork() {
  for (let depth = 0; depth < MAX_ASYNC_DEPTH; depth += 1) {
    await jest.advanceTimersByTimeAsync(0);
  }
}

/** Installs fake timers at `now` and returns fake services that serve the real catalog. */
export function createTestServices({now = DEFAULT_NOW} = {}) {
  jest.useFakeTimers({
    now: new Date(now),
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
  const services = createFakeServices();
  serveCatalog(services.server);
  return services;
}

/** Returns a started core. Pass `services` to arrange the fakes before the launch. */
export async function createTestCore({
  now,
  services = createTestServices({now}),
} = {}) {
  const core = createCore(services);
  runningCores.add(core);
  await core.start();
  await flushAsyncWork();
  return core;
}

/** Stops `core` and launches a new one on the same device, with `serviceOverrides`. */
export async function restartTestCore(core, serviceOverrides) {
  await flushAsyncWork();
  core.stop();
  runningCores.delete(core);
  return createTestCore({services: {...core.services, ...serviceOverrides}});
}
