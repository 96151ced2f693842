import { useAppSelector } from '../store/hooks';

/** Whether the user can see the app: it is in front, and unlocked. */
export const useOnScreen = (): boolean =>
  useAppSelector(({ session, connection }) => connection.foreground && session.status === 'unlocked');
