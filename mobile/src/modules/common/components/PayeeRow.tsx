import type { Country } from '@kinkeli/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccounts } from '../../../domain/accounts/useAccounts';
import { Avatar } from '../../../shared/components/Avatar';
import { Flag } from '../../../shared/components/Flag';
import { Row } from '../../../shared/components/Row';
import { Text } from '../../../shared/components/Text';
import { shortIdentifier } from '../../../shared/names';

interface Props {
  name: string;
  institution: string;
  country?: Country;
  aliasOrIban?: string;
  busy?: boolean;
  onPress?: () => void;
}

export function PayeeRow({ name, institution, country, aliasOrIban, busy, onPress }: Props) {
  const { t } = useTranslation();
  const { namedBy, labelOf } = useAccounts();
  const own = namedBy(aliasOrIban);
  return (
    <Row leading={<Avatar name={name} busy={busy} />} title={name} onPress={onPress}>
      {!!aliasOrIban && <Text variant="caption">{own ? labelOf(own.id) : shortIdentifier(aliasOrIban)}</Text>}
      <View style={styles.whereabouts}>
        <Text variant="caption" tone="muted" style={styles.institution}>
          {institution}
        </Text>
        {country && (
          <View style={styles.country}>
            <Flag country={country} height={10} />
            <Text variant="caption" tone="muted">
              {t(`countries.${country}`)}
            </Text>
          </View>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  whereabouts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  institution: { maxWidth: '100%' },
  country: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
