import {getBackoffDelayMs} from '../../logic/backoff';
import {selectAccountStatus} from '../account/selectors';

// A connection that lasted this long was healthy, so the backoff starts again.
const STABLE_CONNECTION_MS = 30_000;

/** Null while no connection is needed. A new value needs a new connection. */
function selectConnectionKey(state) {
  const status = selectAccountStatus(state);
  const {isForeground, isOnline} = state.device;
  return isForeground && isOnline && status !== 'loading' ? status : null;
}

/** Refreshes data when the server reports a change. Nothing depends on it. */
export function createLiveController({
  store,
  services,
  api,
  catalog,
  sync,
  dedications,
  community,
}) {
  const url = `${services.config.apiUrl.replace(/^http/, 'ws')}/live`;
  const publicRefreshers = {
    catalog: () => catalog.refresh(),
    dedications: () => dedications.refresh(),
    community: () => community.refresh(),
  };
  const refreshers = {...publicRefreshers, progress: () => sync.syncNow()};
  let socket = null;
  let reconnectTimer;
  let failureCount = 0;
  let unsubscribe;

  function handleOpen() {
    const token = api.getToken();
    if (token !== null) {
      socket.send(JSON.stringify({token}));
    }
    if (failureCount > 0) {
      // The server does not replay the events of the time without a connection.
      Object.values(publicRefreshers).forEach((refresh) => refresh());
    }
  }

  function connect() {
    const startedAtMs = services.clock.now();
    socket = new services.WebSocket(url);
    socket.onopen = handleOpen;
    socket.onmessage = ({data}) => refreshers[JSON.parse(data).topic]?.();
    socket.onclose = () => {
      const durationMs = services.clock.now() - startedAtMs;
      failureCount = durationMs < STABLE_CONNECTION_MS ? failureCount + 1 : 1;
      socket = null;
      reconnectTimer = setTimeout(connect, getBackoffDelayMs(failureCount));
    };
  }

  function disconnect() {
    clearTimeout(reconnectTimer);
    failureCount = 0;
    if (socket) {
      Object.assign(socket, {onopen: null, onmessage: null, onclose: null});
      socket.close();
      socket = null;
    }
  }

  function start() {
    unsubscribe = store.subscribe(
      selectConnectionKey,
      (connectionKey) => {
        disconnect();
        if (connectionKey !== null) {
          connect();
        }
      },
      {fireImmediately: true},
    );
  }

  function stop() {
    unsubscribe?.();
    disconnect();
  }

  return {start, stop};
}
