import { useTranslation } from 'react-i18next';
import { useServices } from '../../domain/store/hooks';
import type { Fact } from '../../shared/components/Summary';
import { showToast } from '../../shared/components/Toasts';

/** Makes a fact of a `Summary` with a button that copies it, or `plain` where the value is spaced for reading. */
export function useCopyable() {
  const { t } = useTranslation();
  const { device } = useServices();
  const copy = (text: string) =>
    device.copyText(text).then(
      () => showToast({ title: t('common.copied') }),
      () => showToast({ title: t('errors.DEVICE_ERROR'), icon: 'alert', tone: 'error' }),
    );

  return (label: string, value: string | undefined, plain = value): Fact => [
    label,
    value,
    { icon: 'copy-outline', label: t('common.copy', { label }), onPress: () => void copy(plain ?? '') },
  ];
}
