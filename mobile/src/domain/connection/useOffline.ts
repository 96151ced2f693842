import { useAppSelector } from '../store/hooks';
import type { State } from '../store/state';

/** A phone that has a connection and cannot reach the bank is offline too. */
export const selectOffline = ({ connection }: State): boolean => !connection.connected || !connection.reachable;

export const useOffline = (): boolean => useAppSelector(selectOffline);
