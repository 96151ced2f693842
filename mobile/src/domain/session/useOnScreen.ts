import { useAppSelector } from '../store/hooks';

/** Whether the user can see the app: it is in front, unlocked, and not asking to be updated. */
export const useOnScreen = (): boolean =>
  useAppSelector(
    ({ session, connection }) => connection.foreground && !connection.outdated && session.status === 'unlocked',
  );
