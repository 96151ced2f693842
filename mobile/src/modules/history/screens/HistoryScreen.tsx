import { useTranslation } from 'react-i18next';
import { useAccounts } from '../../../domain/accounts/useAccounts';
import { useDates } from '../../../domain/accounts/useDates';
import { useHistory } from '../../../domain/history/useHistory';
import { Button, IconButton } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Hero } from '../../../shared/components/Hero';
import { Notice } from '../../../shared/components/Notice';
import { useAccountSheet } from '../../common/components/AccountPickers';
import { DayList } from '../../common/components/DayList';
import { BrandHeader } from '../../common/components/Header';
import { TabScreen } from '../../common/components/Screen';
import { useAppNavigation } from '../../routes';
import { Filters } from '../components/Filters';
import { TransferRow } from '../components/TransferRow';

export function HistoryScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dates = useDates();
  const { selected, select, labelOf } = useAccounts();
  const { listing, offline, checkedAt, filtered, clearFilters, ...filters } = useHistory();
  const accountSheet = useAccountSheet(selected?.id, select);

  const header = (
    <BrandHeader above={labelOf(selected?.id)} title={t('tabs.History')}>
      <IconButton
        tinted
        icon="document-text-outline"
        tone="onFill"
        label={t('statement.title')}
        onPress={() => navigation.navigate('Statement')}
      />
      {accountSheet.open && (
        <IconButton
          tinted
          icon="swap-horizontal"
          tone="onFill"
          label={t('account.switch')}
          onPress={accountSheet.open}
        />
      )}
    </BrandHeader>
  );
  const empty = filtered ? (
    <Hero alone icon="search" title={t('history.noMatch.title')} text={t('history.noMatch.text')}>
      <Button small kind="secondary" label={t('history.clearFilters')} onPress={clearFilters} />
    </Hero>
  ) : (
    <Hero alone icon="receipt-outline" title={t('history.empty.title')} text={t('history.empty.text')} />
  );

  return (
    <TabScreen list header={header}>
      <DayList
        key={selected?.id}
        listing={listing}
        instantOf={({ createdAt }) => createdAt}
        renderItem={(transfer) => (
          <Card>
            <TransferRow transfer={transfer} />
          </Card>
        )}
        header={
          <>
            <Filters {...filters} />
            {offline && !!checkedAt && <Notice text={t('history.cached', { when: dates.when(checkedAt) })} />}
          </>
        }
        empty={empty}
      />
      {accountSheet.sheet}
    </TabScreen>
  );
}
