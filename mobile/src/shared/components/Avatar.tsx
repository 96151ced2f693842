import { StyleSheet, View } from 'react-native';
import { initials } from '../names';
import { brand, radius } from '../theme';
import { Spinner } from './Spinner';
import { Text } from './Text';

function colorOf(name: string) {
  const sum = Array.from(name).reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return brand.avatars[sum % brand.avatars.length];
}

export function Avatar({ name, size = 44, busy }: { name: string; size?: number; busy?: boolean }) {
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: colorOf(name) }]}>
      {busy ? (
        <Spinner tone="onFill" />
      ) : (
        <Text variant={size > 44 ? 'heading' : 'figure'} tone="onFill" maxFontSizeMultiplier={1}>
          {initials(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
