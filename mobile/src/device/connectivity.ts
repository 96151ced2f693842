import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Device } from '../services/device';

// Left alone, the library polls a Google address on iOS. The app's own calls show whether the API is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** An unknown state counts as connected, so that the app tries. */
export const onConnectivity: Device['onConnectivity'] = (listener) => {
  let last: boolean | undefined;
  const stop = NetInfo.addEventListener(({ isConnected }) => {
    const connected = isConnected !== false;
    // The library also reports each change of signal strength.
    if (connected === last) return;
    last = connected;
    listener(connected);
  });
  // iOS reports no change that happened while the app was in the background.
  const returns = AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh();
  });
  return () => {
    stop();
    returns.remove();
  };
};
