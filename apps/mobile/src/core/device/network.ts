import NetInfo from '@react-native-community/netinfo';

// The library would probe a third party. The app's own calls already tell whether the server can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports now and on each change whether the device has any network at all. */
export function watchNetwork(report: (hasNetwork: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => report(isConnected !== false));
}
