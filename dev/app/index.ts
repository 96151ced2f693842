import '@expo/metro-runtime';
import { createApp } from '@kinkeli/mobile/src/app/createApp';
import type { Outside } from '@kinkeli/mobile/src/services/outside';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// Each side's modules throw when the other loads them. With `import()` the launch would wait, as the release's does not.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const { outside }: { outside: Outside } = Platform.OS === 'web' ? require('./browser/outside') : require('./phone');

registerRootComponent(createApp(outside));
