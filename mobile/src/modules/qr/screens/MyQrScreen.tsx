import { formatXof } from '@kinkeli/core';
import type { Notification } from '@kinkeli/core/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccounts } from '../../../domain/accounts/useAccounts';
import { useDates } from '../../../domain/accounts/useDates';
import { useMyQr } from '../../../domain/qr/useMyQr';
import { useQrExport } from '../../../domain/qr/useQrExport';
import { Button, ButtonRow, IconButton } from '../../../shared/components/Button';
import { Card, Group, Section } from '../../../shared/components/Card';
import { Hero } from '../../../shared/components/Hero';
import { Notice, ProblemNotice } from '../../../shared/components/Notice';
import { Row } from '../../../shared/components/Row';
import { Text } from '../../../shared/components/Text';
import { showToast } from '../../../shared/components/Toasts';
import { useAnnounce } from '../../../shared/components/useAnnounce';
import { themed } from '../../../shared/theme';
import { useAccountSheet } from '../../common/components/AccountPickers';
import { AskTheBank } from '../../common/components/AskTheBank';
import { Screen } from '../../common/components/Screen';
import { useAppNavigation } from '../../routes';
import { FixedAmountSheet } from '../components/FixedAmountSheet';
import { PrintableCard } from '../components/PrintableCard';
import { QrCard } from '../components/QrCard';

function Arrival({ payment: { payloadId, name, amount, createdAt } }: { payment: Notification }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dates = useDates();
  return (
    <Row
      icon="checkmark"
      tone="success"
      title={t('myQr.received', { time: dates.time(createdAt) })}
      subtitle={name ?? undefined}
      onPress={() => navigation.navigate('Transaction', { id: payloadId })}
    >
      <Text variant="amount" tone="success">
        {formatXof(amount ?? 0)}
      </Text>
    </Row>
  );
}

export function MyQrScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { selected, select, nameOf } = useAccounts();
  const { code, address, obstacle, setAmount, offline, arrivals } = useMyQr();
  const card = useQrExport((done) => showToast({ title: t(`myQr.${done}`) }));
  const accountSheet = useAccountSheet(selected?.id, select);
  const [settingAmount, setSettingAmount] = useState(false);
  const [latest, ...earlier] = arrivals;
  useAnnounce(
    latest && t('notifications.kinds.received.text', { name: latest.name, amount: formatXof(latest.amount ?? 0) }),
  );

  // In the footer, so that a trader sees it whatever the size of the phone.
  const footer = (
    <>
      {latest && (
        <Card role="alert" style={styles.latest}>
          <Arrival payment={latest} />
        </Card>
      )}
      {offline && <Notice tone="warning" icon="cloud-offline-outline" text={t('myQr.cannotConfirm')} />}
      {!offline && !latest && <Notice icon="radio-outline" text={t('myQr.listening')} />}
    </>
  );

  // The key scrolls a new code back into view.
  return (
    <Screen key={code?.raw} noBanner title={t('myQr.title')} footer={obstacle ? undefined : footer}>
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
          subtitle={selected && nameOf(selected)}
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
      {earlier.length > 0 && (
        <Section title={t('myQr.earlier')}>
          <Group>
            {earlier.map((payment) => (
              <Arrival key={payment.id} payment={payment} />
            ))}
          </Group>
        </Section>
      )}
      {settingAmount && (
        <FixedAmountSheet amount={code?.amount} onChange={setAmount} onClose={() => setSettingAmount(false)} />
      )}
      {accountSheet.sheet}
    </Screen>
  );
}

const useStyles = themed((colors) => ({ latest: { borderWidth: 2, borderColor: colors.success } }));
