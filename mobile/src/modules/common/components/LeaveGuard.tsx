import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Question } from '../../../shared/components/Sheet';
import { useAppNavigation } from '../../routes';

/** While `active`, going back is handed to `onBack` and does not happen. Moving on is not held up. */
export function useHoldBack(active: boolean, onBack?: (action: NavigationAction) => void) {
  const navigation = useAppNavigation();
  usePreventRemove(active, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') onBack?.(action);
    else navigation.dispatch(action);
  });
}

/** Asks before Back throws away what was typed. */
export function LeaveGuard({ edited }: { edited: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  useHoldBack(edited, setHeld);

  return (
    held && (
      <Question
        danger
        title={t('leave.title')}
        text={t('leave.text')}
        confirm={t('leave.confirm')}
        cancel={t('leave.stay')}
        onConfirm={() => navigation.dispatch(held)}
        onClose={() => setHeld(null)}
      />
    )
  );
}
