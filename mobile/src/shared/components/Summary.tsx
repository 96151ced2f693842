import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, tint, TOUCH, useCramped, type Tone } from '../theme';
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
  children?: ReactNode;
}

/** Facts with no value are left out. Its children are rows that go above them. */
export function Summary({ facts, children }: Props) {
  return (
    <Group>
      {children}
      {facts.map(([label, value, action], index) =>
        value ? (
          <View key={index}>
            <View accessible style={[styles.fact, action && styles.stacked]}>
              <Text tone="muted" style={action && styles.besideAction}>
                {label}
              </Text>
              <Text selectable variant="strong" style={[styles.value, action && styles.long]}>
                {value}
              </Text>
            </View>
            {action && (
              <View style={styles.action}>
                <IconButton {...action} />
              </View>
            )}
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
  stacked: { flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'flex-start' },
  value: { flexShrink: 1, maxWidth: '100%' },
  // An action stands beside its label, which leaves a whole line for a reference's 35 characters.
  action: { position: 'absolute', top: -1, right: 2 },
  besideAction: { marginRight: TOUCH, marginBottom: 2 },
  long: { fontSize: 14 },
  box: {
    gap: 2,
    padding: 14,
    borderRadius: radius.list,
    backgroundColor: tint('primary'),
  },
});
