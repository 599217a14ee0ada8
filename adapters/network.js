import NetInfo from '@react-native-community/netinfo';

// NetInfo's reachability check polls a Google address; the app contacts only its own server.
NetInfo.configure({reachabilityShouldRun: () => false});

function toNetworkState({isConnected, type}) {
  // `isConnected` is null until the platform knows; requests are worth trying then.
  return {isOnline: isConnected !== false, isCellular: type === 'cellular'};
}

export default {
  getState: async () => toNetworkState(await NetInfo.fetch()),
  subscribe: (listener) =>
    NetInfo.addEventListener((state) => listener(toNetworkState(state))),
};
