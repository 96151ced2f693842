import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../services/device';

export const storage: KeyValueStore = AsyncStorage;
