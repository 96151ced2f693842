import { View } from 'react-native';
import { brand, radius, themed, TOUCH } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly Value[];
  labelOf: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
  /** It switches what the screen shows, and sets no value. */
  tabs?: boolean;
}

export function Segmented<Value extends string>({ label, options, labelOf, value, onChange, tabs }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const active = option === value;
        return (
          <Touchable
            key={option}
            {...(tabs ? { role: 'tab', 'aria-selected': active } : { role: 'radio', 'aria-checked': active })}
            onPress={() => onChange(option)}
            style={[styles.segment, active && styles.active]}
          >
            <Text variant="strong" tone={active ? 'onFill' : 'muted'} centered>
              {labelOf(option)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themed((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  segment: {
    flexGrow: 1,
    minWidth: '28%',
    minHeight: TOUCH,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: radius.notice,
  },
  active: { backgroundColor: brand.fill },
}));
