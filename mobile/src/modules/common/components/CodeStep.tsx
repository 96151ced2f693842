import { CODE_LENGTH } from '@kinkeli/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CodeEntry } from '../../../domain/identity/useCode';
import { Button } from '../../../shared/components/Button';
import { CodeBoxes } from '../../../shared/components/CodeBoxes';
import { Hero } from '../../../shared/components/Hero';
import { Notice } from '../../../shared/components/Notice';
import { Spinner } from '../../../shared/components/Spinner';
import { Text } from '../../../shared/components/Text';
import { unbrokenPhone } from '../../../shared/names';
import type { Problem } from '../../../shared/problem';
import { TOUCH } from '../../../shared/theme';
import { useContactBank } from '../useContactBank';
import { CodeProblem } from './CodeProblem';
import { Screen } from './Screen';

const NO_VERDICT: Problem['errorCode'][] = ['UNREACHABLE', 'SERVICE_UNAVAILABLE', 'INTERNAL_ERROR'];

interface Props extends CodeEntry {
  purpose: 'signIn' | 'recovery' | 'alias';
}

export function CodeStep({ purpose, sentTo, busy, problem, secondsToResend, verify, resend }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const contactBank = useContactBank();
  const whole = typed.length === CODE_LENGTH;
  // A whole code stays in view only while it is being checked.
  const code = whole && !busy ? '' : typed;
  const unchecked = whole && problem && NO_VERDICT.includes(problem.errorCode);
  const contact = unbrokenPhone(sentTo);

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
          sentTo ? t(purpose === 'signIn' ? 'code.sentIfKnown' : 'code.sentTo', { contact }) : t('code.sentEarlier')
        }
      />
      <CodeBoxes value={code} wrong={problem !== null && code === ''} onChange={onChange} />
      <CodeProblem
        problem={problem}
        action={unchecked ? { label: t('common.retry'), onPress: () => verify(typed) } : undefined}
      />
      {secondsToResend > 0 ? (
        <View style={styles.countdown}>
          {busy ? (
            <Spinner />
          ) : (
            <Text variant="caption" tone="muted" centered>
              {secondsToResend > 60
                ? t('code.resendInMinutes', { minutes: Math.ceil(secondsToResend / 60) })
                : t('code.resendIn', { seconds: secondsToResend })}
            </Text>
          )}
        </View>
      ) : (
        <Button kind="link" label={t('code.resend')} busy={busy} onPress={askAgain} />
      )}
      <Notice icon="shield-checkmark-outline" text={t('code.neverShare')} />
      {purpose !== 'alias' && <Notice text={t(`code.missing.${purpose}`)} action={contactBank} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ countdown: { minHeight: TOUCH, justifyContent: 'center' } });
