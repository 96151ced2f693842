import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDates } from '../../../domain/accounts/useDates';
import { useOffline } from '../../../domain/connection/useOffline';
import { useBlockedRequesters } from '../../../domain/requests/useBlockedRequesters';
import { Avatar } from '../../../shared/components/Avatar';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Hero } from '../../../shared/components/Hero';
import { ProblemNotice } from '../../../shared/components/Notice';
import { Row } from '../../../shared/components/Row';
import { showToast } from '../../../shared/components/Toasts';
import { DayList } from '../../common/components/DayList';
import { Screen } from '../../common/components/Screen';

export function BlockedRequestersScreen() {
  const { t } = useTranslation();
  const dates = useDates();
  const offline = useOffline();
  const { listing, busy, problem, unblock } = useBlockedRequesters();

  return (
    <Screen list title={t('blocked.title')} footer={problem && <ProblemNotice problem={problem} />}>
      <DayList
        listing={listing}
        renderItem={({ id, name, institution, createdAt }) => (
          <Card>
            <Row
              leading={<Avatar name={name} />}
              title={name}
              subtitle={`${institution}\n${t('blocked.since', { when: dates.when(createdAt) })}`}
            />
            <View style={styles.action}>
              <Button
                small
                kind="secondary"
                label={t('blocked.unblock')}
                disabled={offline || busy}
                onPress={() => unblock(id, () => showToast({ title: t('blocked.unblocked'), subtitle: name }))}
              />
            </View>
          </Card>
        )}
        empty={<Hero alone icon="ban-outline" title={t('blocked.empty')} text={t('blocked.emptyText')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { paddingHorizontal: 14, paddingBottom: 14 } });
