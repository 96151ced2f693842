import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, tint, useCramped, type Tone } from '../theme';
import { IconButton } from './Button';
import { Group } from './Card';
import { Text } from './Text';

export type Fact = [
  label: string,
  value: string | null | undefined | false,
  action?: ComponentProps<typeof IconButton>,
];

interface Props {
  facts: Fact[];
  /** Each value stands under its label, however short it is. */
  stacked?: boolean;
  children?: ReactNode;
}

/** Facts with no value are left out. Its children are rows that go above them. */
export function Summary({ facts, stacked, children }: Props) {
  return (
    <Group>
      {children}
      {facts.map(([label, value, action], index) =>
        value ? (
          <View key={index} style={styles.line}>
            <View accessible style={[styles.fact, stacked && styles.stacked]}>
              <Text tone="muted">{label}</Text>
              <Text selectable variant="strong" style={styles.value}>
                {value}
              </Text>
            </View>
            {action && <IconButton {...action} />}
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
  line: { flexDirection: 'row', alignItems: 'center' },
  fact: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'center',
    columnGap: 12,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  stacked: { flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'flex-start' },
  value: { flexShrink: 1, maxWidth: '100%' },
  box: {
    gap: 2,
    padding: 14,
    borderRadius: radius.list,
    backgroundColor: tint('primary'),
  },
});
