import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useOffline } from '../../../domain/connection/useOffline';
import { useBeneficiaries } from '../../../domain/recipients/useBeneficiaries';
import type { RecipientSearch } from '../../../domain/recipients/useRecipient';
import { Avatar } from '../../../shared/components/Avatar';
import { Button } from '../../../shared/components/Button';
import { ProblemNotice } from '../../../shared/components/Notice';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { outerNames } from '../../../shared/names';
import { GUTTER } from '../../../shared/theme';
import { useAppNavigation } from '../../routes';

export function BeneficiaryStrip({ search: { query, busy, problem, byBeneficiary } }: { search: RecipientSearch }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const offline = useOffline();
  const { beneficiaries } = useBeneficiaries();
  const askedId = query?.by === 'beneficiary' ? query.id : null;
  if (beneficiaries.length === 0) return null;

  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" variant="label" tone="muted" style={styles.title}>
          {t('beneficiaries.title')}
        </Text>
        <Button kind="link" label={t('beneficiaries.manage')} onPress={() => navigation.navigate('Beneficiaries')} />
      </View>
      <FlatList
        horizontal
        data={beneficiaries}
        initialNumToRender={6}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.people}
        renderItem={({ item: { id, name } }) => (
          <Touchable disabled={offline} onPress={() => byBeneficiary(id)} style={styles.person}>
            <Avatar name={name} size={52} busy={busy && id === askedId} />
            <View style={styles.name}>
              {outerNames(name).map((word, line) => (
                <Text key={line} variant="small" centered numberOfLines={1} maxFontSizeMultiplier={1.3}>
                  {word}
                </Text>
              ))}
            </View>
          </Touchable>
        )}
      />
      {askedId !== null && <ProblemNotice problem={problem} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', marginVertical: -12, marginLeft: 4 },
  title: { flex: 1 },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER, marginBottom: 4 },
  people: { paddingHorizontal: 8 },
  name: { alignSelf: 'stretch' },
  person: { width: 72, alignItems: 'center', gap: 6, marginHorizontal: 2 },
});
