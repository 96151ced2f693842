import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeProblem } from '../i18n/describe';
import { ignore, type Problem } from '../problem';
import { radius, tint } from '../theme';
import { Button } from './Button';
import { Group } from './Card';
import { Hero } from './Hero';

const WIDTHS = ['62%', '44%', '70%', '52%'] as const;

/** Stands in for what has not been read: rows in outline, or why the read failed. */
export function Placeholder({ problem, refresh }: { problem: Problem | null; refresh: () => Promise<unknown> }) {
  const { t } = useTranslation();

  if (problem) {
    return (
      <Hero
        alone
        icon="cloud-offline-outline"
        tone="muted"
        title={t('common.notLoaded')}
        text={describeProblem(t, problem)}
      >
        <Button
          small
          kind="secondary"
          icon="refresh"
          label={t('common.retry')}
          onPress={() => void refresh().catch(ignore)}
        />
      </Hero>
    );
  }
  return (
    <Group accessible role="progressbar" aria-label={t('common.loading')}>
      {WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <View style={[styles.shape, styles.circle]} />
          <View style={styles.lines}>
            <View style={[styles.shape, { width }]} />
            <View style={[styles.shape, styles.short]} />
          </View>
          <View style={[styles.shape, styles.short]} />
        </View>
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14 },
  lines: { flex: 1, gap: 8 },
  shape: { height: 12, borderRadius: radius.round, backgroundColor: tint('muted') },
  circle: { width: 40, height: 40 },
  short: { width: 64 },
});
