import '@expo/metro-runtime';
import { createApp } from '@kinkeli/mobile/src/app/createApp';
import type { Outside } from '@kinkeli/mobile/src/services/outside';
import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { Platform } from 'react-native';

/** Each side's modules throw when the other loads them, so only one is ever loaded. */
const loadOutside = (): Promise<{ outside: Outside }> =>
  Platform.OS === 'web' ? import('./browser/outside') : import('./phone');

registerRootComponent(lazy(async () => ({ default: createApp((await loadOutside()).outside) })));
