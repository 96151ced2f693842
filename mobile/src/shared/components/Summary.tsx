import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, tint, useCramped, type Tone } from '../theme';
import { Group } from './Card';
import { Text } from './Text';

type Fact = [label: string, value: string | null | undefined | false];

/** Facts with no value are left out. Its children are rows that go above them. */
export function Summary({ facts, children }: { facts: Fact[]; children?: ReactNode }) {
  return (
    <Group>
      {children}
      {facts.map(([label, value]) =>
        value ? (
          <View key={label} accessible style={styles.fact}>
            <Text tone="muted">{label}</Text>
            <Text selectable variant="strong" style={styles.value}>
              {value}
            </Text>
          </View>
        ) : null,
      )}
    </Group>
  );
}

export function AmountBox({ label, amount, tone = 'primary' }: { label: string; amount: string; tone?: Tone }) {
  return (
    <View accessible style={styles.box}>
      <Text variant="label" tone="muted" centered>
        {label}
      </Text>
      <Text variant={useCramped().narrow ? 'amount' : 'display'} tone={tone} centered>
        {amount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'center',
    columnGap: 12,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  value: { flexShrink: 1, maxWidth: '100%' },
  box: {
    gap: 2,
    padding: 14,
    borderRadius: radius.list,
    backgroundColor: tint('primary'),
  },
});
