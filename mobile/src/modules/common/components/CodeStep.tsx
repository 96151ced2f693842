import { CODE_LENGTH, formatPhone } from '@kinkeli/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CodeEntry } from '../../../domain/identity/useCode';
import { Button } from '../../../shared/components/Button';
import { CodeBoxes } from '../../../shared/components/CodeBoxes';
import { Hero } from '../../../shared/components/Hero';
import { Notice, ProblemNotice } from '../../../shared/components/Notice';
import { Spinner } from '../../../shared/components/Spinner';
import { Text } from '../../../shared/components/Text';
import { TOUCH } from '../../../shared/theme';
import { Screen } from './Screen';

export function CodeStep({ sentTo, busy, problem, secondsToResend, verify, resend }: CodeEntry) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  // A whole code stays in view only while it is being checked.
  const code = typed.length === CODE_LENGTH && !busy ? '' : typed;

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
      {secondsToResend > 0 ? (
        <View style={styles.countdown}>
          {busy ? (
            <Spinner />
          ) : (
            <Text variant="caption" tone="muted" centered>
              {t('code.resendIn', { seconds: secondsToResend })}
            </Text>
          )}
        </View>
      ) : (
        <Button kind="link" label={t('code.resend')} busy={busy} onPress={askAgain} />
      )}
      <Notice icon="shield-checkmark-outline" text={t('code.neverShare')} />
    </Screen>
  );
}

const styles = StyleSheet.create({ countdown: { minHeight: TOUCH, justifyContent: 'center' } });
