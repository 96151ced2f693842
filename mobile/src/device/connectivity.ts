import NetInfo from '@react-native-community/netinfo';
import type { Device } from '../services/device';

// Left alone, the library polls a Google address on iOS. The app's own calls show whether the API is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** An unknown state counts as connected, so that the app tries. */
export const onConnectivity: Device['onConnectivity'] = (listener) => {
  let last: boolean | undefined;
  return NetInfo.addEventListener(({ isConnected }) => {
    const connected = isConnected !== false;
    // The library also reports each change of signal strength.
    if (connected === last) return;
    last = connected;
    listener(connected);
  });
};
