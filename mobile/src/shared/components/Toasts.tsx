import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { GUTTER, shadow, themed, type Tone } from '../theme';
import { IconButton } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { Row } from './Row';

interface Message {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  onPress?: () => void;
}

export function showToast(message: Message) {
  Toast.show({ type: 'message', props: message, visibilityTime: message.onPress ? 5000 : 2500 });
  AccessibilityInfo.announceForAccessibility([message.title, message.subtitle].join(' '));
}

function MessageToast({ onPress, ...message }: Message) {
  const { t } = useTranslation();
  const styles = useStyles();
  function open() {
    Toast.hide();
    onPress?.();
  }
  return (
    <View role="status" style={styles.frame}>
      <Card style={styles.card}>
        <Row
          icon="checkmark"
          tone="success"
          {...message}
          onPress={onPress && open}
          trailing={!onPress && <IconButton icon="close" tone="muted" label={t('common.close')} onPress={Toast.hide} />}
        />
      </Card>
    </View>
  );
}

const config: ToastConfig = {
  // A hidden toast would otherwise stay within reach of a screen reader.
  message: ({ props, isVisible }: ToastConfigParams<Message>) => isVisible && <MessageToast {...props} />,
};

export function Toasts() {
  return <Toast type="message" config={config} topOffset={useSafeAreaInsets().top + 8} />;
}

const useStyles = themed((colors) => ({
  frame: { alignSelf: 'stretch', paddingHorizontal: GUTTER },
  // In the dark theme the shadow alone does not set it off.
  card: { borderColor: `${colors.muted}80`, boxShadow: shadow.raised },
}));
