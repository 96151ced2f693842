import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIME = 500;

/** Covers the siblings before it as a screen or a sheet opens, so that a second tap on what opened it misses them. */
export function DoubleTapGuard() {
  const [covering, setCovering] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setCovering(false), DOUBLE_TAP_TIME);
    return () => clearTimeout(timer);
  }, []);
  return covering && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
