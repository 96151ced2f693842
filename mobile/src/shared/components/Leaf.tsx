import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { brand } from '../theme';

/** The kinkeliba leaf, in a box of 100 by 100. Its veins are cut out of it, so it needs the primary fill behind it. */
export function LeafShape({ color }: { color?: string }) {
  return (
    <G transform="translate(-1 -1) rotate(38 50 50)" strokeLinecap="round">
      <Path fill="none" stroke={color ?? brand.leafShade} strokeWidth={3.4} d="M49.4 76Q49 83 51.5 88" />
      <Path
        fill={color ?? brand.leaf}
        d="M53 9C49 20 29 27 29 52C29 66 38 75 49 79C61 76 71 66 71 50C71 29 56 22 53 9Z"
      />
      <Path fill={color ?? brand.leafShade} d="M53 9C52 32 48 56 49 79C61 76 71 66 71 50C71 29 56 22 53 9Z" />
      <Path
        fill="none"
        stroke={brand.fill}
        strokeWidth={1.9}
        d="M51.7 26Q49 52 48.9 72M48.9 68Q40 64 36 55M49.3 55Q42 51 39 42M50.2 42Q46 38 44.5 32M49.2 63Q60 60 64.5 51M49.8 50Q58 47 61.5 39"
      />
    </G>
  );
}

export function Leaf({ size, color }: { size: number; color?: string }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="10 10 80 80">
        <LeafShape color={color} />
      </Svg>
    </View>
  );
}
