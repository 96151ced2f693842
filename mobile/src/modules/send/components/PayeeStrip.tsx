import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useAccounts } from '../../../domain/accounts/useAccounts';
import { useOffline } from '../../../domain/connection/useOffline';
import { useBeneficiaries } from '../../../domain/recipients/useBeneficiaries';
import type { RecipientSearch } from '../../../domain/recipients/useRecipient';
import { Avatar } from '../../../shared/components/Avatar';
import { Button } from '../../../shared/components/Button';
import { IconCircle } from '../../../shared/components/Icon';
import { ProblemNotice } from '../../../shared/components/Notice';
import { Spinner } from '../../../shared/components/Spinner';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { briefIdentifier, inTwoLines, outerNames } from '../../../shared/names';
import { GUTTER } from '../../../shared/theme';
import { iconOf } from '../../common/components/AccountPickers';
import { useAppNavigation } from '../../routes';

const MARK_SIZE = 52;
const LINE = { variant: 'small', centered: true, numberOfLines: 1, maxFontSizeMultiplier: 1.3 } as const;

interface TileProps {
  mark: ReactNode;
  name: string[];
  aliasOrIban: string;
  onPress: () => void;
}

function Tile({ mark, name, aliasOrIban, onPress }: TileProps) {
  return (
    <Touchable disabled={useOffline()} onPress={onPress} style={styles.tile}>
      <View style={styles.mark}>{mark}</View>
      {name.map((words, line) => (
        <Text key={line} {...LINE}>
          {words}
        </Text>
      ))}
      <Text {...LINE} tone="muted">
        {briefIdentifier(aliasOrIban)}
      </Text>
    </Touchable>
  );
}

/** The customer's other accounts, then their beneficiaries. */
export function PayeeStrip({ search }: { search: RecipientSearch }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { beneficiaries } = useBeneficiaries();
  const {
    paying: [source],
    receiving,
    nameOf,
  } = useAccounts();
  const others = source ? receiving.filter((account) => account !== source) : [];
  const { query, busy, problem } = search.statusOf('strip');
  const awaited = busy ? query : null;
  if (others.length + beneficiaries.length === 0) return null;

  const ownAccounts = others.map((account) => (
    <Tile
      key={account.id}
      mark={
        awaited?.by === 'iban' && awaited.iban === account.iban ? (
          <Spinner />
        ) : (
          <IconCircle name={iconOf(account)} size={MARK_SIZE} />
        )
      }
      name={inTwoLines(nameOf(account), 0)}
      aliasOrIban={account.iban}
      onPress={() => search.fromStrip({ by: 'iban', iban: account.iban })}
    />
  ));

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
        contentContainerStyle={styles.tiles}
        ListHeaderComponent={<View style={styles.own}>{ownAccounts}</View>}
        renderItem={({ item: { id, name, aliasOrIban } }) => (
          <Tile
            mark={<Avatar name={name} size={MARK_SIZE} busy={awaited?.by === 'beneficiary' && awaited.id === id} />}
            name={outerNames(name)}
            aliasOrIban={aliasOrIban}
            onPress={() => search.fromStrip({ by: 'beneficiary', id })}
          />
        )}
      />
      <ProblemNotice problem={problem} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', marginVertical: -12, marginLeft: 4 },
  title: { flex: 1 },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER, marginBottom: 4 },
  tiles: { paddingHorizontal: 4 },
  own: { flexDirection: 'row' },
  tile: { minWidth: 68, maxWidth: 120, marginHorizontal: 8 },
  mark: { height: MARK_SIZE, alignItems: 'center', justifyContent: 'center', marginBottom: 6 },
});
