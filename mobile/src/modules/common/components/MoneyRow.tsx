import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../shared/components/Badge';
import { IconCircle, type IconName } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { useCramped, type Tone } from '../../../shared/theme';

interface Props {
  icon: IconName;
  tone: Tone;
  name: string;
  detail: string;
  /** A last line, which is never cut short. */
  note?: string;
  amount: string;
  amountTone?: Tone;
  /** The money did not move. */
  struck?: boolean;
  badge: { label: string; tone: Tone };
  onPress?: () => void;
}

/** The row of a transfer, a request or a scheduled payment. On a narrow phone the name gets a line of its own. */
export function MoneyRow({ icon, tone, name, detail, note, amount, amountTone, struck, badge, onPress }: Props) {
  const { narrow } = useCramped();
  const figure = (
    <Text variant="figure" tone={struck ? 'muted' : amountTone} style={struck && styles.struck}>
      {amount}
    </Text>
  );
  const content = (
    <>
      <IconCircle name={icon} tone={tone} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="strong" numberOfLines={1} style={styles.words}>
            {name}
          </Text>
          {!narrow && figure}
        </View>
        <View style={styles.line}>
          <Text variant="caption" tone="muted" numberOfLines={1} style={styles.words}>
            {detail}
          </Text>
          {!narrow && <Badge {...badge} />}
        </View>
        {narrow && (
          <View style={[styles.line, styles.wrapping]}>
            {figure}
            <Badge {...badge} />
          </View>
        )}
        {!!note && (
          <Text variant="caption" tone="muted">
            {note}
          </Text>
        )}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 14, paddingVertical: 12 },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', columnGap: 8 },
  wrapping: { flexWrap: 'wrap' },
  words: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
});
