import type { Beneficiary } from '@kinkeli/core/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOffline } from '../../../domain/connection/useOffline';
import { useBeneficiaries } from '../../../domain/recipients/useBeneficiaries';
import { Avatar } from '../../../shared/components/Avatar';
import { IconButton } from '../../../shared/components/Button';
import { Group } from '../../../shared/components/Card';
import { Hero } from '../../../shared/components/Hero';
import { ProblemNotice } from '../../../shared/components/Notice';
import { Row } from '../../../shared/components/Row';
import { Question } from '../../../shared/components/Sheet';
import { shortIdentifier } from '../../../shared/names';
import { Screen } from '../../common/components/Screen';

export function BeneficiariesScreen() {
  const { t } = useTranslation();
  const offline = useOffline();
  const { beneficiaries, busy, problem, remove } = useBeneficiaries();
  const [asked, setAsked] = useState<Beneficiary | null>(null);

  return (
    <Screen title={t('beneficiaries.title')} footer={problem && <ProblemNotice problem={problem} />}>
      {beneficiaries.length === 0 ? (
        <Hero alone icon="people-outline" title={t('beneficiaries.empty')} text={t('beneficiaries.howSaved')} />
      ) : (
        <Group>
          {beneficiaries.map((beneficiary) => (
            <Row
              key={beneficiary.id}
              leading={<Avatar name={beneficiary.name} />}
              title={beneficiary.name}
              subtitle={`${beneficiary.institution}\n${shortIdentifier(beneficiary.aliasOrIban)}`}
              trailing={
                <IconButton
                  icon="trash-outline"
                  tone="error"
                  label={t('beneficiaries.removeNamed', { name: beneficiary.name })}
                  disabled={offline || busy}
                  onPress={() => setAsked(beneficiary)}
                />
              }
            />
          ))}
        </Group>
      )}
      {asked && (
        <Question
          danger
          title={t('beneficiaries.removeNamed', { name: asked.name })}
          text={t('beneficiaries.removeText')}
          confirm={t('common.remove')}
          onConfirm={() => remove(asked.id)}
          onClose={() => setAsked(null)}
        />
      )}
    </Screen>
  );
}
