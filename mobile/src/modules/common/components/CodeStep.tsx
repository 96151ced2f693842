import { CODE_LENGTH, formatPhone } from '@kinkeli/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CodeEntry } from '../../../domain/identity/useCode';
import { Button } from '../../../shared/components/Button';
import { CodeBoxes } from '../../../shared/components/CodeBoxes';
import { Hero } from '../../../shared/components/Hero';
import { Notice, ProblemNotice } from '../../../shared/components/Notice';
import { Screen } from './Screen';

export function CodeStep({ sentTo, busy, problem, secondsToResend, verify, resend }: CodeEntry) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  // A whole code stays in view only while it is being checked.
  const code = typed.length === CODE_LENGTH && !busy ? '' : typed;
  const waiting = secondsToResend > 0;

  function onChange(digits: string) {
    if (busy) return;
    setTyped(digits);
    if (digits.length === CODE_LENGTH) verify(digits);
  }

  function askAgain() {
    setTyped('');
    resend();
  }

  return (
    <Screen noBanner title={t('code.header')}>
      <Hero
        icon={sentTo.includes('@') ? 'mail-outline' : 'chatbubble-ellipses-outline'}
        title={t('code.title')}
        text={
          sentTo ? t('code.sentTo', { contact: formatPhone(sentTo).replaceAll(' ', '\u00a0') }) : t('code.sentEarlier')
        }
      />
      <CodeBoxes value={code} wrong={problem !== null && code === ''} onChange={onChange} />
      <ProblemNotice problem={problem} />
      <Button
        kind="link"
        label={waiting ? t('code.resendIn', { seconds: secondsToResend }) : t('code.resend')}
        busy={busy}
        disabled={waiting}
        onPress={askAgain}
      />
      <Notice icon="shield-checkmark-outline" text={t('code.neverShare')} />
    </Screen>
  );
}
