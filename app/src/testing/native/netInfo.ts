export const NETWORK_CHANGE = 'netInfo.networkStatusDidChange';

/** Only Android reports reachability; on iOS the library probes for it. */
export const networkState = ({os, online}) => ({
  type: online ? 'wifi' : 'none',
  isConnected: online,
  details: online ? {isConnectionExpensive: false} : null,
  ...(os === 'android' && {isInternetReachable: online}),
});

export const fakeNetInfo = phone => ({
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => networkState(phone),
});
