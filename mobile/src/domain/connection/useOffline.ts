import { useAppSelector } from '../store/hooks';

/** A phone that has a connection and cannot reach the bank is offline too. */
export const useOffline = (): boolean =>
  useAppSelector(({ connection }) => !connection.connected || !connection.reachable);
