import NetInfo from '@react-native-community/netinfo';

/** Gives the function that stops watching. */
export function onReconnect(listener: () => void): () => void {
  // Left on, the check contacts a Google address every minute.
  NetInfo.configure({reachabilityShouldRun: () => false});
  let wasOffline = false;
  return NetInfo.addEventListener(({isConnected}) => {
    if (isConnected && wasOffline) {
      listener();
    }
    wasOffline = !isConnected;
  });
}
