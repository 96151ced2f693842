import { CameraView, Camera as ExpoCamera, scanFromURLAsync, type BarcodeScanningResult } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, ViewfinderProps } from '../services/device';

const OPAQUE_TYPES = ['image/jpeg', 'image/heic'];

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

async function pickPicture(): ReturnType<Camera['pickPicture']> {
  // The system's picker needs no permission.
  const picked = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
  if (!picked) return null;
  const { uri, width, height, mimeType = '' } = picked;
  // A file that could not be decoded has no size.
  return { uri, width, height, mayBeTransparent: width > 0 && !OPAQUE_TYPES.includes(mimeType) };
}

async function readPicture(uri: string): ReturnType<Camera['readPicture']> {
  try {
    return (await scanFromURLAsync(uri, ['qr'])).map(textOf).filter(Boolean);
  } catch (error) {
    // Android reads pictures only where the Play Store is installed. Its live camera does not need that.
    return String(error).includes('Google Play Services') ? 'unavailable' : [];
  }
}

export const camera: Camera = { permission, Viewfinder, pickPicture, readPicture };
