import { parseAlias, parseIban, type Country } from '@kinkeli/core';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCountry } from '../../../domain/accounts/useAccounts';
import { useOffline } from '../../../domain/connection/useOffline';
import type { Recipient } from '../../../domain/payments/order';
import type { PickedContact } from '../../../domain/recipients/useContactPicker';
import { useRecipient } from '../../../domain/recipients/useRecipient';
import { useClearOnEdit } from '../../../domain/store/useClearOnEdit';
import { FormField, required } from '../../../shared/components/FormField';
import { Notice, ProblemNotice } from '../../../shared/components/Notice';
import { Segmented } from '../../../shared/components/Segmented';
import { Question } from '../../../shared/components/Sheet';
import { Summary } from '../../../shared/components/Summary';
import { problemIn } from '../../../shared/problem';
import { useCramped } from '../../../shared/theme';
import { AliasField } from '../../common/components/AliasField';
import { ContactPicker } from '../../common/components/ContactPicker';
import { LeaveGuard } from '../../common/components/LeaveGuard';
import { SubmitButton } from '../../common/components/Offline';
import { Screen } from '../../common/components/Screen';
import { Scanner } from '../../qr/components/Scanner';
import type { ScreenProps } from '../../routes';
import { BeneficiaryStrip } from '../components/BeneficiaryStrip';

const TABS = ['alias', 'iban', 'scan'] as const;

export function RecipientScreen({ navigation, route }: ScreenProps<'Recipient'>) {
  const { t } = useTranslation();
  const offline = useOffline();
  const { short } = useCramped();
  const [tab, setTab] = useState<(typeof TABS)[number]>('alias');
  const [contact, setContact] = useState<PickedContact | null>(null);
  const onFound = (recipient: Recipient) => navigation.navigate('Amount', { ...route.params, recipient });
  const search = useRecipient(onFound);
  const { doubt, clear } = search;
  const problemWith = (by: Recipient['query']['by']) => (search.query?.by === by ? search.problem : null);
  const missed = problemWith('contact')?.errorCode === 'CONTACT_NOT_FOUND';

  const aliasForm = useForm<{ alias: string; country: Country }>({
    defaultValues: { alias: '', country: useCountry() },
  });
  const ibanForm = useForm({ defaultValues: { iban: '', name: '' } });
  useClearOnEdit(aliasForm, clear);
  useClearOnEdit(ibanForm, clear);
  const country = useWatch({ control: aliasForm.control, name: 'country' });
  const ibanReady = useWatch({ control: ibanForm.control, compute: ({ iban }) => parseIban(iban).ok });

  const fillAlias = (text: string) => aliasForm.setValue('alias', text, { shouldTouch: true });
  const submit = () =>
    void (tab === 'alias'
      ? aliasForm.handleSubmit(({ alias }) => search.byAlias(alias, country))()
      : ibanForm.handleSubmit(({ iban, name }) => search.byIban(iban, name))());

  const footer = tab !== 'scan' && (
    <SubmitButton
      label={t('common.continue')}
      busy={search.busy && search.query?.by === tab}
      disabled={tab === 'iban' && !ibanReady}
      onPress={submit}
    />
  );

  return (
    <Screen title={t('recipient.title')} footer={footer}>
      {!(short && tab === 'scan') && <BeneficiaryStrip search={search} />}
      <Segmented
        tabs
        label={t('facts.method')}
        options={TABS}
        labelOf={(name) => t(`recipient.tabs.${name}`)}
        value={tab}
        onChange={setTab}
      />

      {tab === 'alias' && (
        <>
          <AliasField
            control={aliasForm.control}
            name="alias"
            countryName="country"
            label={t('fields.alias')}
            check={(text, inCountry) => problemIn(parseAlias(text, inCountry))}
            problem={problemWith('alias')}
            onSuggestion={fillAlias}
            onSubmitEditing={submit}
          />
          <ContactPicker
            country={country}
            busy={search.busy && search.query?.by === 'contact'}
            disabled={offline}
            onPicked={(picked) => {
              setContact(picked);
              search.byContact(picked.hash);
            }}
            onNumber={fillAlias}
            missed={missed ? contact : null}
            onMissClosed={clear}
          />
          {!missed && <ProblemNotice problem={problemWith('contact')} />}
          <Notice text={t('recipient.aliasReach')} />
        </>
      )}
      {tab === 'iban' && (
        <>
          <FormField
            control={ibanForm.control}
            name="iban"
            label={t('recipient.tabs.iban')}
            icon="business-outline"
            autoCapitalize="characters"
            multiline
            submitBehavior="blurAndSubmit"
            returnKeyType="next"
            check={(text) => problemIn(parseIban(text))}
            problem={problemWith('iban')}
            hint={t('recipient.ibanHint')}
            onSubmitEditing={() => ibanForm.setFocus('name')}
          />
          <FormField
            control={ibanForm.control}
            name="name"
            label={t('recipient.name')}
            icon="person-outline"
            autoCapitalize="words"
            check={required}
            hint={t('recipient.nameHint')}
            onSubmitEditing={submit}
          />
        </>
      )}
      {tab === 'scan' && <Scanner onFound={onFound} />}

      {doubt && (
        <Question
          title={t(`recipient.doubt.${doubt.cause}.title`)}
          text={t('recipient.doubt.text')}
          confirm={t('recipient.doubt.confirm')}
          onConfirm={() => onFound(doubt.recipient)}
          onClose={search.dismissDoubt}
        >
          <Summary
            facts={[
              [t(`recipient.doubt.${doubt.cause}.label`), doubt.expected],
              [t('recipient.doubt.holder'), doubt.recipient.lookup.payee.name],
              [t('facts.institution'), doubt.recipient.lookup.payee.institution],
            ]}
          />
        </Question>
      )}
      <LeaveGuard edited={ibanForm.formState.isDirty} />
    </Screen>
  );
}
