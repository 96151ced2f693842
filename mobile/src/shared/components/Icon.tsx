import createIconSet from '@expo/vector-icons/createIconSet';
import { StyleSheet, View } from 'react-native';
import glyphs from '../../../assets/icons.json';
import { radius, tint, usePalette, type Tone } from '../theme';

/** Only the icons that the source names: after naming a new one, run `npm run icons -w mobile`. */
export const Ionicons = createIconSet(glyphs, 'kinkeli-icons', require('../../../assets/icons.ttf'));

export type IconName = keyof typeof glyphs;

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
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: tint(tone) }]}>
      <Icon name={name} tone={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
