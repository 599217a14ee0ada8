import {normalizeContact} from '../../logic/community';
import {normalizeInput} from '../../logic/textInput';
import {createCachedList} from '../api/createCachedList';
import {createSlice} from '../store/createSlice';
import {NEARBY_AREA} from './selectors';
import {isClass, isGroupLink, isMembership, isPreferences} from './shapes';

const STORAGE_KEY = 'community/preferences';
const LISTS = [
  {name: 'classes', path: '/classes', isItem: isClass},
  {name: 'memberships', path: '/memberships', isItem: isMembership},
  {name: 'groupLinks', path: '/group-links', isItem: isGroupLink},
];

/**
 * `area` is `{kind: 'nearby' | 'all'}`, `{kind: 'city', city}`, or null until it
 * is chosen. `position` is never stored or sent.
 */
export function createCommunityController({
  store,
  services,
  storage,
  api,
  analytics,
  records,
}) {
  const {location} = services;
  const slice = createSlice(store, 'community', {
    area: null,
    position: null,
    isLocating: false,
    requestedMembershipIds: [],
  });
  const lists = LISTS.map((list) =>
    createCachedList({api, storage, slice, ...list}),
  );
  let hasOpened = false;
  let unsubscribe = null;

  async function updatePreferences(changes) {
    slice.set(changes);
    const {area, requestedMembershipIds} = slice.get();
    try {
      await storage.write(STORAGE_KEY, {area, requestedMembershipIds});
    } catch {
      // The choice applies until the app restarts, and the server has the requests.
    }
  }

  /** Does nothing until the learner has opened the page. Never rejects. */
  async function refresh() {
    if (hasOpened) {
      await Promise.all(lists.map((list) => list.refresh()));
    }
  }

  /** Discards the lists in memory, then refreshes them. */
  function reload() {
    lists.forEach((list) => list.clear());
    return refresh();
  }

  function openLists() {
    hasOpened = true;
    return refresh();
  }

  /** Resolves to null, or to the reason for having no position: `denied` or `unavailable`. */
  async function locateDevice() {
    slice.set({isLocating: true});
    const isGranted = await location.requestPermission();
    const position = isGranted ? await location.getPosition() : null;
    // Choosing an area in the meantime cancels the request.
    if (!slice.get().isLocating) {
      return null;
    }
    slice.set({isLocating: false, position});
    if (position === null) {
      return isGranted ? 'unavailable' : 'denied';
    }
    await updatePreferences({area: NEARBY_AREA});
    return null;
  }

  function setArea(area) {
    return updatePreferences({area, isLocating: false});
  }

  /** Rejects with an ApiError. */
  async function requestToJoin(membershipId, {name, contact}) {
    await api.anonymous.POST('/memberships/{membership_id}/join-requests', {
      params: {path: {membership_id: membershipId}},
      body: {name: normalizeInput(name), contact: normalizeContact(contact)},
    });
    analytics.track('join_request');
    await updatePreferences({
      requestedMembershipIds: [
        ...slice.get().requestedMembershipIds,
        membershipId,
      ],
    });
  }

  async function load() {
    slice.set(await storage.read(STORAGE_KEY, isPreferences).catch(() => null));
  }

  // After the learner's own records, which Today needs first.
  async function restoreLists() {
    await records.waitUntilLoaded();
    await Promise.all(lists.map((list) => list.restore()));
  }

  function start() {
    // Otherwise, and after a failure, opening the page restores the lists.
    if (store.getState().device.isForeground) {
      restoreLists().catch(console.warn);
    }
    unsubscribe = store.subscribe(
      ({device}) => device.isForeground && device.isOnline,
      (canRefresh) => canRefresh && refresh(),
    );
  }

  return {
    load,
    start,
    stop: () => unsubscribe?.(),
    clearLearnerData: () =>
      updatePreferences({area: null, requestedMembershipIds: []}),
    refresh,
    reload,
    openLists,
    locateDevice,
    setArea,
    requestToJoin,
  };
}
