import { ibanTakenFrom, parseAlias } from '@kinkeli/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOffline } from '../../../domain/connection/useOffline';
import type { PickedContact } from '../../../domain/recipients/useContactPicker';
import type { RecipientSearch } from '../../../domain/recipients/useRecipient';
import type { RecipientForms } from '../../../domain/recipients/useRecipientForms';
import { Button } from '../../../shared/components/Button';
import { Notice, ProblemNotice } from '../../../shared/components/Notice';
import { problemIn } from '../../../shared/problem';
import { AliasField } from '../../common/components/AliasField';
import { ContactPicker } from '../../common/components/ContactPicker';
import { WalletOffer } from './WalletOffer';

export function AliasTab({ search, forms }: { search: RecipientSearch; forms: RecipientForms }) {
  const { t } = useTranslation();
  const offline = useOffline();
  const { control, setValue, resetField } = forms.aliasForm;
  const [typed, country] = useWatch({ control, name: ['alias', 'country'] });
  const [contact, setContact] = useState<PickedContact | null>(null);

  const alias = parseAlias(typed, country);
  const { problem } = search.statusOf('alias');
  const isNoAlias = problem?.errorCode === 'ALIAS_NOT_FOUND' || search.statusOf('number').query !== null;
  const picked = search.statusOf('contact');
  const missed = picked.problem?.errorCode === 'CONTACT_NOT_FOUND';

  const fillAlias = (text: string) => setValue('alias', text, { shouldTouch: true });

  function moveToIbanTab() {
    forms.ibanForm.setValue('iban', ibanTakenFrom(typed), { shouldDirty: true, shouldTouch: true });
    resetField('alias');
    forms.openTab('iban');
  }

  return (
    <>
      <AliasField
        control={control}
        name="alias"
        countryName="country"
        label={t('fields.alias')}
        check={(text, inCountry) => problemIn(parseAlias(text, inCountry))}
        problem={isNoAlias ? { errorCode: 'ALIAS_NOT_FOUND' } : problem}
        onSuggestion={fillAlias}
        onSubmitEditing={forms.submit}
      />
      {!alias.ok && alias.error === 'ALIAS_IS_IBAN' && (
        <Button
          small
          kind="secondary"
          icon="business-outline"
          label={t('recipient.useAsIban')}
          onPress={moveToIbanTab}
        />
      )}
      {isNoAlias && alias.ok && alias.value.type === 'phone' && (
        <WalletOffer phone={alias.value.value} search={search} />
      )}
      <ContactPicker
        country={country}
        busy={picked.busy}
        disabled={offline}
        onPicked={(chosen) => {
          setContact(chosen);
          search.byContact(chosen.hash);
        }}
        onNumber={fillAlias}
        missed={missed ? contact : null}
        onMissClosed={search.clear}
      />
      {!missed && <ProblemNotice problem={picked.problem} />}
      <Notice text={t('recipient.aliasReach')} />
    </>
  );
}
