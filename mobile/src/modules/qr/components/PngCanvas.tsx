import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { OnDrawn } from '../../../domain/qr/useDrawing';
import { brand } from '../../../shared/theme';

interface Props {
  /** In pixels. */
  width: number;
  height: number;
  /** Its children are still loading. */
  waiting?: boolean;
  onDrawn: OnDrawn;
  children: ReactNode;
}

/** Draws its children on white and hands over a PNG. Android draws nothing off the screen, so mount it behind something. */
export function PngCanvas({ width, height, waiting, onDrawn, children }: Props) {
  const svg = useRef<Svg>(null);
  const [laidOut, setLaidOut] = useState(false);
  const inPoints = { width: width / PixelRatio.get(), height: height / PixelRatio.get() };

  const capture = useEffectEvent(() =>
    svg.current?.toDataURL(onDrawn, Platform.OS === 'ios' ? inPoints : { width, height }),
  );
  useEffect(() => {
    if (laidOut && !waiting) capture();
  }, [laidOut, waiting]);

  return (
    <View aria-hidden onLayout={() => setLaidOut(true)} style={[StyleSheet.absoluteFill, styles.clipped]}>
      <Svg ref={svg} {...inPoints} viewBox={`0 0 ${width} ${height}`} style={styles.whole}>
        <Rect width={width} height={height} fill={brand.paper} />
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ clipped: { overflow: 'hidden', margin: 24 }, whole: { flexShrink: 0 } });
