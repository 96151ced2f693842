import { CameraView, Camera as ExpoCamera, scanFromURLAsync, type BarcodeScanningResult } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, PictureScan, ViewfinderProps } from '../services/device';

/** On Android `data` is a form for display, which may leave out part of the code. */
const textOf = ({ raw, data }: BarcodeScanningResult) => raw ?? data;

async function permission(ask: boolean): ReturnType<Camera['permission']> {
  if ((await ExpoCamera.getCameraPermissionsAsync()).granted) return 'granted';
  // Android reports a lapsed "only this time" as denied, so it is left to the system whether to ask again.
  return ask && (await ExpoCamera.requestCameraPermissionsAsync()).granted ? 'granted' : 'denied';
}

function Viewfinder({ torch, onCode, onError }: ViewfinderProps) {
  // In a browser the camera keeps the first callback that it was given.
  const latestOnCode = useRef(onCode);
  useEffect(() => {
    latestOnCode.current = onCode;
  });

  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={(code) => latestOnCode.current(textOf(code))}
      onMountError={onError}
    />
  );
}

async function scanPicture(): Promise<PictureScan> {
  try {
    // The system's picker needs no permission.
    const picture = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
    if (!picture) return { outcome: 'cancelled' };
    const raw = (await scanFromURLAsync(picture.uri, ['qr'])).map(textOf).find(Boolean);
    return raw ? { outcome: 'read', raw } : { outcome: 'no_code' };
  } catch {
    // Either module rejects a file that is not a readable picture.
    return { outcome: 'no_code' };
  }
}

export const camera: Camera = { permission, Viewfinder, scanPicture };
