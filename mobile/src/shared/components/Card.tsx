import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { GUTTER, radius, shadow, themed } from '../theme';
import { Text } from './Text';

export function Card({ style, padded, ...props }: ViewProps & { padded?: boolean }) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, padded && styles.padded, style]} />;
}

/** A card of rows, with a rule between each two. */
export function Group({ children, ...props }: ViewProps) {
  const styles = useStyles();
  return (
    <Card {...props}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.ruled}>{row}</View>
      ))}
    </Card>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Text role="heading" variant="label" tone="muted" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themed((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.list,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadow.soft,
  },
  padded: { padding: GUTTER, gap: 12 },
  ruled: { borderTopWidth: 1, borderTopColor: colors.border },
  section: { gap: 8, marginTop: 4 },
  title: { marginHorizontal: 4 },
}));
