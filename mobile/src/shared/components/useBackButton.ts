import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes Android's back button away from the navigator for as long as the component is mounted. */
export function useBackButton(onPress: () => void, active = true) {
  const press = useEffectEvent(onPress);
  useEffect(() => {
    if (Platform.OS !== 'android' || !active) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      press();
      return true;
    });
    return () => subscription.remove();
  }, [active]);
}
