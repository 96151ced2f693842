import { setStringAsync } from 'expo-clipboard';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import type { Device } from '../services/device';

const FEEDBACK = { success: NotificationFeedbackType.Success, error: NotificationFeedbackType.Error };

export const system: Pick<Device, 'languages' | 'copyText' | 'vibrate'> = {
  languages: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),

  async copyText(text) {
    await setStringAsync(text);
  },

  vibrate(kind) {
    // Some phones have no motor.
    notificationAsync(FEEDBACK[kind]).catch(() => undefined);
  },
};
