import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useOffline } from '../../../domain/connection/useOffline';
import type { Recipient } from '../../../domain/payments/order';
import { useCamera } from '../../../domain/qr/useCamera';
import { useScanner } from '../../../domain/qr/useScanner';
import { Button, IconButton } from '../../../shared/components/Button';
import { Hero } from '../../../shared/components/Hero';
import { Notice, ProblemNotice, type Action } from '../../../shared/components/Notice';
import { Spinner } from '../../../shared/components/Spinner';
import { Text } from '../../../shared/components/Text';
import { brand, radius, useCramped } from '../../../shared/theme';
import { useAppNavigation } from '../../routes';
import { CodeChoiceSheet } from './CodeChoiceSheet';
import { PictureOnWhite } from './PictureOnWhite';

const CORNERS =
  'M2 20V10a8 8 0 0 1 8-8H20M80 2H90a8 8 0 0 1 8 8V20M98 80V90a8 8 0 0 1-8 8H80M20 98H10a8 8 0 0 1-8-8V80';

export function Scanner({ onFound }: { onFound: (recipient: Recipient) => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const offline = useOffline();
  const inFront = useIsFocused();
  const size = useCramped().short ? 150 : 230;
  const { status, running, Viewfinder, onError, openSettings } = useCamera(inFront);
  const { busy, problem, remedy, camera, drawing, choices, ...scanner } = useScanner(inFront, onFound);
  const [torch, setTorch] = useState(false);

  function wayOn(): Action | undefined {
    const id = problem?.transferId;
    if (id) return { label: t('scan.seePayment'), onPress: () => navigation.navigate('Transaction', { id }) };
    return remedy ? { label: t(`scan.${remedy.name}`), onPress: remedy.apply } : undefined;
  }

  // Android's camera reports one code of each frame, which on a poster may be a link.
  const hint = problem?.errorCode === 'QR_UNSUPPORTED' ? 'scan.closer' : 'scan.hint';

  return (
    <>
      <ProblemNotice problem={problem} action={wayOn()} />
      {camera.repeated && !problem && (
        <Notice text={t('scan.repeated')} action={{ label: t('scan.again'), onPress: camera.forget }} />
      )}
      {status === 'denied' || status === 'broken' ? (
        <Hero alone icon="camera-outline" title={t(`scan.${status}.title`)} text={t(`scan.${status}.text`)}>
          {status === 'denied' && <Button small label={t('common.openSettings')} onPress={openSettings} />}
        </Hero>
      ) : (
        <View style={styles.finder}>
          <View aria-hidden style={StyleSheet.absoluteFill}>
            {running && <Viewfinder {...{ torch, onError }} onCode={camera.onCode} />}
          </View>
          <View style={styles.target}>
            <Svg width={size} height={size} viewBox="0 0 100 100">
              <Path d={CORNERS} fill="none" stroke={brand.leaf} strokeWidth={2} strokeLinecap="round" />
            </Svg>
          </View>
          <View style={styles.bar}>
            {busy && <Spinner tone="onFill" />}
            <Text variant="caption" tone="onFill" style={styles.hint}>
              {t(busy ? 'scan.reading' : hint)}
            </Text>
            <IconButton
              tinted
              icon={torch ? 'flashlight' : 'flashlight-outline'}
              tone="onFill"
              label={t(torch ? 'scan.torchOff' : 'scan.torchOn')}
              onPress={() => setTorch(!torch)}
            />
          </View>
        </View>
      )}
      <View>
        {drawing && <PictureOnWhite {...drawing} />}
        <Button
          kind="secondary"
          icon="image-outline"
          label={t('scan.picture')}
          disabled={offline}
          onPress={scanner.scanPicture}
          busy={busy && !running}
        />
      </View>
      {choices && <CodeChoiceSheet readings={choices} onChoose={scanner.choose} onClose={scanner.closeChoices} />}
    </>
  );
}

const styles = StyleSheet.create({
  finder: { flexGrow: 1, overflow: 'hidden', borderRadius: radius.account, backgroundColor: brand.lens },
  target: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 16 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 8,
    paddingLeft: 16,
    backgroundColor: brand.scrim,
  },
  hint: { flex: 1 },
});
