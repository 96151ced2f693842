import { presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import { Platform } from 'react-native';
import type { ContactPick } from '../services/device';
import { cacheFolder, removeFolder } from './temporaryFiles';

/** Uses the module's legacy picker, since its newer one opens the photo picker on Android 14. */
export async function pickContact(): Promise<ContactPick> {
  // The picker of iOS hands over the one contact with no permission at all.
  if (Platform.OS === 'android' && !(await requestPermissionsAsync()).granted) return { outcome: 'denied' };

  const contact = await presentContactPickerAsync();
  if (!contact) return { outcome: 'cancelled' };
  // On iOS the module has copied the contact's photo there.
  removeFolder(cacheFolder('Contacts'));

  const numbers = contact.phoneNumbers?.flatMap(({ number }) => number || []) ?? [];
  return { outcome: 'picked', name: contact.name || contact.company || '', numbers: [...new Set(numbers)] };
}
