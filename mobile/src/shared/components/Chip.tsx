import { brand, radius, themed, TOUCH, useCramped } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  active: boolean;
  icon: IconName;
  onPress: () => void;
}

/** A filter: it shows its present value, and opens the sheet that changes it. */
export function Chip({ label, active, icon, onPress }: Props) {
  const styles = useStyles();
  const { narrow } = useCramped();
  return (
    <Touchable onPress={onPress} style={[styles.chip, active && styles.active]}>
      {!narrow && <Icon name={icon} tone={active ? 'onFill' : 'primary'} size={16} />}
      <Text variant="strong" tone={active ? 'onFill' : 'text'}>
        {label}
      </Text>
      <Icon name="chevron-down" tone={active ? 'onFill' : 'muted'} size={14} />
    </Touchable>
  );
}

const useStyles = themed((colors) => ({
  chip: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  active: { backgroundColor: brand.fill, borderColor: brand.fill },
}));
