import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { brand, radius, tint, usePalette, type Tone } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** Decoration only: the words beside it, or its control's label, say what it means. */
export function Icon({ name, tone = 'primary', size = 20 }: Props) {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}

export function IconCircle({ name, tone = 'primary', size = 40 }: Props) {
  const colors = usePalette();
  const backgroundColor = tone === 'onFill' ? brand.tintOnFill : tint(colors[tone]);
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} tone={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
