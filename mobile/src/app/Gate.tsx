import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAutoLock } from '../domain/session/useAutoLock';
import { useAppSelector } from '../domain/store/hooks';
import { useSync } from '../domain/sync/useSync';
import { UpdateScreen } from '../modules/home/screens/UpdateScreen';
import { LockedScreen } from '../modules/qr/screens/LockedScreen';
import { BiometricsOfferScreen } from '../modules/unlock/screens/BiometricsOfferScreen';
import { Layers } from '../shared/components/Layers';
import { Overlays } from '../shared/components/Overlays';
import { themed } from '../shared/theme';
import { CrashBoundary } from './CrashBoundary';
import { MainNavigator } from './navigation/MainNavigator';
import { SignInNavigator } from './navigation/SignInNavigator';
import { useAfterFirstFrame } from './useAfterFirstFrame';

/** Decides what the session allows on screen. Unlock covers the app and is no route, so no navigation can pass it. */
export function Gate() {
  const styles = useStyles();
  const { status, opened, endings, offeringBiometrics } = useAppSelector((state) => state.session);
  const { bottom } = useSafeAreaInsets();
  const noteActivity = useAutoLock();
  useSync();

  // Forgot PIN covers the app as Unlock does, so that giving it up loses nothing that was typed.
  const lock = status === 'recovering' ? <SignInNavigator recovering /> : <LockedScreen />;
  const outdated = useAppSelector((state) => state.connection.outdated);
  const interlude = outdated ? <UpdateScreen /> : offeringBiometrics && <BiometricsOfferScreen />;
  // While the first PIN is typed, the navigators are mounted with nothing in them.
  const preparing = useAfterFirstFrame() && status === 'locked';

  function onTouch() {
    noteActivity();
    return false;
  }

  // The keyboard is avoided here, as a screen that opens with it already up would never hear of it.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={styles.root}
      onStartShouldSetResponderCapture={onTouch}
    >
      <Overlays>
        {status === 'signedOut' ? (
          <SignInNavigator key={endings} recovering={false} />
        ) : (
          <Layers cover={status === 'unlocked' ? interlude : lock}>
            <CrashBoundary>
              {/* These screens' sheets stay under the lock, and inside the boundary. */}
              <Overlays>{(opened || preparing) && <MainNavigator onActivity={noteActivity} />}</Overlays>
            </CrashBoundary>
          </Layers>
        )}
      </Overlays>
    </KeyboardAvoidingView>
  );
}

const useStyles = themed((colors) => ({ root: { flex: 1, backgroundColor: colors.background } }));
