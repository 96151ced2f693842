import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, tint, useCramped, type Tone } from '../theme';
import { IconCircle, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { useAnnounce } from './useAnnounce';

interface Props {
  icon: IconName | 'spinner';
  tone?: Tone;
  title: string;
  text?: string;
  /** Stands in the middle of a screen that has nothing else to show. */
  alone?: boolean;
  children?: ReactNode;
}

/** A large mark over a title: the head of a step, an outcome, or an empty list. */
export function Hero({ icon, tone = 'primary', title, text, alone, children }: Props) {
  useAnnounce([title, text].join('. '));
  const size = useCramped().short ? 56 : 76;
  return (
    <View style={[styles.hero, alone && styles.alone]}>
      {icon === 'spinner' ? (
        <View style={[styles.spinner, { width: size, height: size, backgroundColor: tint(tone) }]}>
          <Spinner tone={tone} large />
        </View>
      ) : (
        <IconCircle name={icon} tone={tone} size={size} />
      )}
      <Text role="heading" variant={alone ? 'heading' : 'title'} centered style={styles.title}>
        {title}
      </Text>
      {!!text && (
        <Text tone="muted" centered style={styles.text}>
          {text}
        </Text>
      )}
      {children && <View style={styles.title}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: 4, paddingVertical: 8 },
  alone: { flexGrow: 1, justifyContent: 'center', paddingVertical: 24 },
  spinner: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
  title: { marginTop: 8 },
  text: { width: '100%', maxWidth: 330 },
});
