import { formatXof } from '@kinkeli/core';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccounts } from '../../../domain/accounts/useAccounts';
import { useMyQr } from '../../../domain/qr/useMyQr';
import { useQrExport } from '../../../domain/qr/useQrExport';
import { Button, ButtonRow, IconButton } from '../../../shared/components/Button';
import { Group } from '../../../shared/components/Card';
import { Hero } from '../../../shared/components/Hero';
import { Notice, ProblemNotice } from '../../../shared/components/Notice';
import { Row } from '../../../shared/components/Row';
import { showToast } from '../../../shared/components/Toasts';
import { useAccountSheet } from '../../common/components/AccountPickers';
import { AskTheBank } from '../../common/components/AskTheBank';
import { Screen } from '../../common/components/Screen';
import { EarlierArrivals, FreshArrivals } from '../components/Arrivals';
import { FixedAmountSheet } from '../components/FixedAmountSheet';
import { PrintableCard } from '../components/PrintableCard';
import { QrCard } from '../components/QrCard';

export function MyQrScreen() {
  const { t } = useTranslation();
  const { nameOf } = useAccounts();
  const { account, code, obstacle, offline, arrivals, setAmount, chooseAccount } = useMyQr(useIsFocused());
  const card = useQrExport((done) => showToast({ title: t(`myQr.${done}`) }));
  const accountSheet = useAccountSheet(account?.id, chooseAccount);
  const [settingAmount, setSettingAmount] = useState(false);
  const address = account?.paymentAddress;
  const justPaid = arrivals.fresh.length > 0;

  const waiting = offline ? (
    <Notice tone="warning" icon="cloud-offline-outline" text={t('myQr.cannotConfirm')} />
  ) : (
    <Notice icon="radio-outline" text={t('myQr.listening')} />
  );
  // In the footer, so that a seller sees it whatever the size of the phone.
  const footer = justPaid ? <FreshArrivals payments={arrivals.fresh} onClear={arrivals.clear} /> : !obstacle && waiting;

  // The key scrolls a new code back into view.
  return (
    <Screen key={code?.raw} noBanner={!justPaid} title={t('myQr.title')} footer={footer}>
      {code ? (
        <>
          <View>
            {card.onDrawn && <PrintableCard code={code} onDrawn={card.onDrawn} />}
            <QrCard code={code} />
          </View>
          <ButtonRow>
            <Button grow small icon="share-outline" label={t('common.share')} onPress={card.share} />
            <Button grow small kind="secondary" icon="download-outline" label={t('common.save')} onPress={card.save} />
          </ButtonRow>
          <ProblemNotice problem={card.problem} />
          {card.galleryDenied && (
            <Notice
              tone="warning"
              text={t('myQr.galleryDenied')}
              action={{ label: t('common.openSettings'), onPress: card.openSettings }}
            />
          )}
        </>
      ) : obstacle ? (
        <AskTheBank about={obstacle} />
      ) : (
        <Hero alone icon="qr-code-outline" title={t('myQr.preparing.title')} text={t('myQr.preparing.text')} />
      )}
      <Group>
        {code && (
          <Row
            icon="cash-outline"
            title={t('myQr.fixedAmount')}
            subtitle={code.amount ? formatXof(code.amount) : t('myQr.noAmount')}
            onPress={() => setSettingAmount(true)}
          />
        )}
        <Row
          icon="card-outline"
          title={t('facts.to')}
          subtitle={account && nameOf(account)}
          onPress={accountSheet.open}
        />
        {!!address && (
          <Row
            icon="link-outline"
            title={t('myQr.address')}
            subtitle={address}
            trailing={<IconButton icon="copy-outline" label={t('myQr.copy')} onPress={() => card.copy(address)} />}
          />
        )}
      </Group>
      {arrivals.earlier.length > 0 && <EarlierArrivals payments={arrivals.earlier} />}
      {settingAmount && (
        <FixedAmountSheet amount={code?.amount} onChange={setAmount} onClose={() => setSettingAmount(false)} />
      )}
      {accountSheet.sheet}
    </Screen>
  );
}
