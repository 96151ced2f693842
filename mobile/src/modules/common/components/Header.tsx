import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../shared/components/Button';
import { useCovered } from '../../../shared/components/Layers';
import { Text } from '../../../shared/components/Text';
import { brand, GUTTER, radius, themed, useCramped } from '../../../shared/theme';

/** The header of every pushed screen. */
export function Header({ title, onBack }: { title: string; onBack: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.plain, { paddingTop: useSafeAreaInsets().top + 6 }]}>
      <StatusBar style="auto" />
      <IconButton icon="arrow-back" tone="text" label={t('common.back')} onPress={onBack} />
      <Text role="heading" variant="heading" maxFontSizeMultiplier={1.4} style={styles.words}>
        {title}
      </Text>
    </View>
  );
}

/** The blue header of the four tabs. Its children are its buttons. */
export function BrandHeader({ title, above, children }: { title: string; above?: string; children?: ReactNode }) {
  const styles = useStyles();
  const covered = useCovered();
  const inFront = useIsFocused() && !covered;
  const room = useCramped().short ? 8 : GUTTER;
  return (
    <View style={[styles.brand, { paddingTop: useSafeAreaInsets().top + room, paddingBottom: room }]}>
      {inFront && <StatusBar style="light" />}
      <View style={[styles.words, styles.brandWords]}>
        {!!above && (
          <Text variant="caption" tone="mutedOnFill" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {above}
          </Text>
        )}
        <Text role="heading" variant="title" tone="onFill" numberOfLines={1}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = themed((colors) => ({
  plain: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingBottom: 6,
    paddingHorizontal: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER + 4,
    borderBottomLeftRadius: radius.account,
    borderBottomRightRadius: radius.account,
    backgroundColor: brand.fill,
  },
  words: { flex: 1 },
  brandWords: { minHeight: 48, justifyContent: 'center' },
}));
