import type { Device } from '@kinkeli/core/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../../domain/accounts/useDates';
import { useOffline } from '../../../domain/connection/useOffline';
import { useDevices } from '../../../domain/settings/useDevices';
import { Badge } from '../../../shared/components/Badge';
import { IconButton } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Notice, ProblemNotice } from '../../../shared/components/Notice';
import { Row } from '../../../shared/components/Row';
import { Question } from '../../../shared/components/Sheet';
import { DayList } from '../../common/components/DayList';
import { PausedSchedulesNotice } from '../../common/components/PausedSchedulesNotice';
import { PinPrompt } from '../../common/components/PinPrompt';
import { Screen } from '../../common/components/Screen';

export function DevicesScreen() {
  const { t } = useTranslation();
  const dates = useDates();
  const offline = useOffline();
  const { listing, busy, problem, prompt, revoke } = useDevices();
  const [asked, setAsked] = useState<Device | null>(null);

  return (
    <Screen list title={t('devices.title')} cover={prompt && <PinPrompt {...prompt} />}>
      <DayList
        listing={listing}
        header={
          <>
            <PausedSchedulesNotice />
            {problem ? <ProblemNotice problem={problem} /> : <Notice text={t('devices.advice')} />}
          </>
        }
        renderItem={(device) => (
          <Card>
            <Row
              icon={device.platform === 'ios' ? 'logo-apple' : 'logo-android'}
              title={device.model}
              subtitle={t('devices.lastSeen', { when: dates.when(device.lastSeenAt) })}
              trailing={
                !device.current && (
                  <IconButton
                    tinted
                    icon="log-out-outline"
                    tone="error"
                    label={t('devices.revokeNamed', { model: device.model })}
                    disabled={offline || busy}
                    onPress={() => setAsked(device)}
                  />
                )
              }
            >
              {device.current && <Badge label={t('devices.current')} tone="success" />}
            </Row>
          </Card>
        )}
      />
      {asked && (
        <Question
          danger
          title={t('devices.revokeNamed', { model: asked.model })}
          text={t('devices.revokeText')}
          confirm={t('devices.revoke')}
          onConfirm={() => revoke(asked)}
          onClose={() => setAsked(null)}
        />
      )}
    </Screen>
  );
}
