import {randomUUID} from 'node:crypto';

import {
  createTestCore,
  createTestServices,
  flushAsyncWork,
} from '../support/createTestCore';
import {SIGN_IN_CODE} from './accountBackend';

export const EMAIL = 'learner@example.org';
export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
const UNIT_KEY = 'bavli/temurah/21';
const TIMESTAMP = '2027-01-10T06:00:00.000Z';

export function createCompletion(fields) {
  return {
    id: randomUUID(),
    unit_key: UNIT_KEY,
    study_date: '2027-01-10',
    completed: true,
    completed_at: TIMESTAMP,
    ...fields,
  };
}

export function createProgressEntry(seconds) {
  return {
    id: '5f0c2f0e-6f0b-4d55-9d0a-3a1c9a1f7b11',
    unit_key: UNIT_KEY,
    listened_seconds: seconds,
    position_seconds: seconds,
    count_started_at: TIMESTAMP,
  };
}

export function createFollow(fields) {
  return {
    id: 'book:bavli',
    book_key: 'bavli',
    schedule_key: null,
    started_at: '2027-01-10',
    active: true,
    start_unit_key: UNIT_KEY,
    units_per_day: 1,
    edition: 'standard',
    backlog_dismissed_through: null,
    ...fields,
  };
}

export function getRecords(core, type) {
  return Array.from(core.store.getState().records[type].values());
}

export function getRequests(core, route) {
  return core.services.server.requests.filter(
    (request) => request.route === route,
  );
}

export async function saveRecords(core, type, records) {
  await core.records.save(type, records);
  await flushAsyncWork();
}

export async function setOnline(core, isOnline) {
  core.services.network.setState({isOnline});
  await flushAsyncWork();
}

export async function signIn(core, email = EMAIL) {
  await core.account.signIn(email, SIGN_IN_CODE);
  await flushAsyncWork();
}

/** Launches an anonymous device. A test's later devices keep the current time. */
export function launchDevice(backend) {
  const hasFakeTimers = setTimeout.clock !== undefined;
  const services = createTestServices(hasFakeTimers ? {now: Date.now()} : {});
  backend.serve(services.server);
  return createTestCore({services});
}

export async function launchSignedInDevice(backend, email) {
  const core = await launchDevice(backend);
  await signIn(core, email);
  return core;
}
