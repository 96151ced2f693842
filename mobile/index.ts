import { registerRootComponent } from 'expo';
import { createApp } from './src/app/createApp';
import { device } from './src/device';

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.trim() ?? '';
if (!/^https:\/\/[^\s/]\S*$/i.test(apiUrl)) {
  throw new Error(`EXPO_PUBLIC_API_URL must be the https:// address of the API, and this build has "${apiUrl}".`);
}

registerRootComponent(createApp({ apiUrl, device }));
