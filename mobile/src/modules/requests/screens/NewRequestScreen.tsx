import { formatPhone, parseAlias, REQUEST_EXPIRY_DAYS } from '@kinkeli/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRequestForm } from '../../../domain/requests/useRequestForm';
import { Avatar } from '../../../shared/components/Avatar';
import { IconButton } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Row } from '../../../shared/components/Row';
import { problemIn } from '../../../shared/problem';
import { AccountField } from '../../common/components/AccountPickers';
import { AliasField } from '../../common/components/AliasField';
import { ContactPicker } from '../../common/components/ContactPicker';
import { LeaveGuard } from '../../common/components/LeaveGuard';
import { AmountField, ReasonField } from '../../common/components/MoneyFields';
import { SubmitButton } from '../../common/components/Offline';
import { Screen } from '../../common/components/Screen';
import type { ScreenProps } from '../../routes';

export function NewRequestScreen({ navigation }: ScreenProps<'NewRequest'>) {
  const { t } = useTranslation();
  const { form, edited, checkAmount, busy, problem, submit } = useRequestForm(() =>
    navigation.popTo('Tabs', { screen: 'Requests', params: { direction: 'sent' } }),
  );
  const { control, setValue } = form;
  const [contact, country, days] = useWatch({ control, name: ['contact', 'country', 'days'] });
  const missed = problem?.errorCode === 'CONTACT_NOT_FOUND';

  const dropContact = () => setValue('contact', null);
  function fillAlias(text: string) {
    dropContact();
    setValue('alias', text, { shouldTouch: true });
  }

  return (
    <Screen
      title={t('newRequest.title')}
      footer={
        <SubmitButton label={t('newRequest.send')} busy={busy} problem={missed ? null : problem} onPress={submit} />
      }
    >
      {contact ? (
        <Card>
          <Row
            leading={<Avatar name={contact.name || '#'} />}
            title={contact.name || t('facts.payer')}
            subtitle={formatPhone(contact.number)}
            trailing={<IconButton icon="close" tone="muted" label={t('common.remove')} onPress={dropContact} />}
          />
        </Card>
      ) : (
        <AliasField
          control={control}
          name="alias"
          countryName="country"
          label={t('fields.alias')}
          check={(text, inCountry) => problemIn(parseAlias(text, inCountry))}
          onSuggestion={fillAlias}
        />
      )}
      <ContactPicker
        country={country}
        onPicked={(picked) => setValue('contact', picked)}
        onNumber={fillAlias}
        missed={missed ? contact : null}
        onMissClosed={dropContact}
      />
      <AmountField control={control} name="amount" check={checkAmount} />
      <ReasonField control={control} name="reason" />
      <Card>
        <Row
          title={t('newRequest.days', { count: days })}
          subtitle={t('newRequest.expiry')}
          trailing={
            <>
              <IconButton
                tinted
                icon="remove"
                label={t('newRequest.shorter')}
                disabled={days <= REQUEST_EXPIRY_DAYS.minimum}
                onPress={() => setValue('days', days - 1)}
              />
              <IconButton
                tinted
                icon="add"
                label={t('newRequest.longer')}
                disabled={days >= REQUEST_EXPIRY_DAYS.maximum}
                onPress={() => setValue('days', days + 1)}
              />
            </>
          }
        />
      </Card>
      <AccountField control={control} name="accountId" title={t('facts.to')} />
      <LeaveGuard edited={edited} />
    </Screen>
  );
}
