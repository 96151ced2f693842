import { StyleSheet, View } from 'react-native';
import { brand, radius, usePalette, wash, type Tone } from '../theme';
import { Text } from './Text';

export function Badge({ label, tone }: { label: string; tone: Tone }) {
  const colors = usePalette();
  return (
    <View style={[styles.badge, { backgroundColor: wash(colors[tone]) }]}>
      <Text variant="small" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

/** Sits at the top of its parent, right of the middle. The parent's label must say the count. */
export function CountBadge({ count }: { count: number }) {
  if (count === 0) return null;
  return (
    <View aria-hidden style={styles.count}>
      <Text variant="small" tone="onFill" maxFontSizeMultiplier={1}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start', borderRadius: radius.badge, paddingHorizontal: 8, paddingVertical: 2 },
  count: {
    position: 'absolute',
    top: 0,
    left: '50%',
    marginLeft: 6,
    minWidth: 20,
    paddingHorizontal: 4,
    paddingVertical: 2,
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: brand.alert,
  },
});
