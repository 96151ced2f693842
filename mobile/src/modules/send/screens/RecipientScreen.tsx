import { useTranslation } from 'react-i18next';
import { TABS, useRecipientForms } from '../../../domain/recipients/useRecipientForms';
import { Card } from '../../../shared/components/Card';
import { ProblemNotice } from '../../../shared/components/Notice';
import { Segmented } from '../../../shared/components/Segmented';
import { useCramped } from '../../../shared/theme';
import { LeaveGuard } from '../../common/components/LeaveGuard';
import { SubmitButton } from '../../common/components/Offline';
import { PayeeRow } from '../../common/components/PayeeRow';
import { Screen } from '../../common/components/Screen';
import { Scanner } from '../../qr/components/Scanner';
import type { ScreenProps } from '../../routes';
import { AliasTab } from '../components/AliasTab';
import { HolderQuestion } from '../components/HolderQuestion';
import { IbanTab } from '../components/IbanTab';
import { PayeeStrip } from '../components/PayeeStrip';
import { useSearch } from '../useSearch';

export function RecipientScreen({ navigation, route: { params: start } }: ScreenProps<'Recipient'>) {
  const { t } = useTranslation();
  const { short } = useCramped();
  const { search, onFound } = useSearch(start);
  const forms = useRecipientForms(search, start?.draft);
  const { tab, untypedDraft } = forms;
  const again = search.statusOf('draft');

  const footer = tab !== 'scan' && (
    <SubmitButton
      label={t('common.continue')}
      busy={search.statusOf(tab).busy}
      disabled={!forms.ready}
      onPress={forms.submit}
    />
  );

  return (
    <Screen title={t('recipient.title')} footer={footer}>
      {untypedDraft && (
        <Card>
          <PayeeRow {...untypedDraft.payee} busy={again.busy} onPress={() => search.fromDraft(untypedDraft)} />
        </Card>
      )}
      <ProblemNotice problem={again.problem} />
      {!(short && tab === 'scan') && <PayeeStrip search={search} />}
      <Segmented
        tabs
        label={t('facts.method')}
        options={TABS}
        labelOf={(name) => t(`recipient.tabs.${name}`)}
        value={tab}
        onChange={forms.openTab}
      />
      {tab === 'alias' && <AliasTab {...{ search, forms }} />}
      {tab === 'iban' && (
        <IbanTab
          forms={forms}
          problem={search.statusOf('iban').problem}
          onNoIban={() => navigation.navigate('Institutions', start)}
        />
      )}
      {tab === 'scan' && <Scanner onFound={onFound} />}
      {search.doubt && <HolderQuestion {...search.doubt} />}
      <LeaveGuard edited={forms.ibanForm.formState.isDirty} />
    </Screen>
  );
}
