import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOffline } from '../../../domain/connection/useOffline';
import type { RequestAnswer } from '../../../domain/requests/useRequests';
import { Button } from '../../../shared/components/Button';
import { Question } from '../../../shared/components/Sheet';
import { showToast } from '../../../shared/components/Toasts';

export function BlockButton({ name, answer }: { name: string; answer: RequestAnswer }) {
  const { t } = useTranslation();
  const offline = useOffline();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        kind="link"
        icon="ban-outline"
        label={t('requests.block.action')}
        busy={answer.answering === 'block'}
        disabled={offline}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Question
          danger
          title={t('requests.block.title', { name })}
          text={t('requests.block.text')}
          confirm={t('requests.block.confirm')}
          onConfirm={() => answer.block(() => showToast({ title: t('requests.block.done'), subtitle: name }))}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
