import { COUNTRIES, fold, issuesWallets, searchWords } from '@kinkeli/core';
import type { Institution } from '@kinkeli/core/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useCountry } from '../../../domain/accounts/useAccounts';
import { useInstitutions } from '../../../domain/recipients/useInstitutions';
import { Group, Section } from '../../../shared/components/Card';
import { Field } from '../../../shared/components/Field';
import { Hero } from '../../../shared/components/Hero';
import { Placeholder } from '../../../shared/components/Placeholder';
import { Row } from '../../../shared/components/Row';
import { GUTTER } from '../../../shared/theme';
import { Screen } from '../../common/components/Screen';
import type { ScreenProps } from '../../routes';
import { iconOfInstitution } from '../institutionLook';

const walletsFirst = (one: Institution, other: Institution) =>
  Number(issuesWallets(other.code)) - Number(issuesWallets(one.code));

export function InstitutionsScreen({ navigation, route }: ScreenProps<'Institutions'>) {
  const { t } = useTranslation();
  const { items, ...status } = useInstitutions();
  const [search, setSearch] = useState('');
  const words = searchWords(search);

  const sections = [...new Set([useCountry(), ...COUNTRIES])].flatMap((key) => {
    const title = t(`countries.${key}`);
    const matches = ({ name, country }: Institution) =>
      country === key && words.every((word) => fold(`${name} ${title}`).replaceAll("'", '').includes(word));
    const institutions = (items ?? []).filter(matches).sort(walletsFirst);
    return institutions.length > 0 ? { key, title, institutions } : [];
  });

  return (
    <Screen list title={t('byNumber.institution')}>
      <View style={styles.search}>
        <Field label={t('byNumber.search')} icon="search" autoCorrect={false} value={search} onChangeText={setSearch} />
      </View>
      <FlatList
        tabIndex={0}
        data={sections}
        initialNumToRender={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          items ? (
            <Hero alone icon="search" title={t('byNumber.none.title')} text={t('byNumber.none.text')} />
          ) : (
            <Placeholder {...status} />
          )
        }
        renderItem={({ item: { title, institutions } }) => (
          <Section title={title}>
            <Group>
              {institutions.map((institution) => (
                <Row
                  key={institution.code}
                  icon={iconOfInstitution(institution)}
                  title={institution.name}
                  onPress={() => navigation.navigate('AccountNumber', { ...route.params, institution })}
                />
              ))}
            </Group>
          </Section>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { padding: GUTTER, paddingBottom: 8 },
  list: { flexGrow: 1, gap: 12, padding: GUTTER, paddingTop: 4 },
});
