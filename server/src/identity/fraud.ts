import { DAY, HOUR } from '@kinkeli/core';
import type { Position } from '@kinkeli/core/api';
import type { LockedUser, UnitOfWork } from '../store/unit-of-work';

export const HIGH_FRAUD_SCORE = 60;
const POINTS = { newDevice: 25, newPayee: 20, unusualAmount: 35, impossibleTravel: 60 };

const EARTH_RADIUS_KM = 6371;
const FASTEST_KM_PER_HOUR = 900;
/** Positions are coarse and may be old. */
const POSITION_ERROR_KM = 100;

function distanceKm(from: Position, to: Position): number {
  const radians = (degrees: number) => (degrees * Math.PI) / 180;
  const haversine = (degrees: number) => Math.sin(radians(degrees) / 2) ** 2;
  const cosines = Math.cos(radians(from.latitude)) * Math.cos(radians(to.latitude));
  const sum = haversine(to.latitude - from.latitude) + cosines * haversine(to.longitude - from.longitude);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(sum)));
}

interface Circumstances {
  registeredAt: Date;
  position?: Position;
  newPayee?: boolean;
  unusualAmount?: boolean;
}

/** Scores a sign-in or a transfer, and keeps its position for the next one. A score never stops the action. */
export function scoreFraud(
  work: UnitOfWork,
  user: LockedUser,
  { registeredAt, position, newPayee, unusualAmount }: Circumstances,
) {
  const now = work.now.getTime();
  const last = user.lastPosition;
  if (position) work.users.change(user, { lastPosition: { ...position, at: now } });

  const rules: (keyof typeof POINTS)[] = [];
  if (now - registeredAt.getTime() < DAY) rules.push('newDevice');
  if (newPayee) rules.push('newPayee');
  if (unusualAmount) rules.push('unusualAmount');
  if (
    position &&
    last &&
    distanceKm(last, position) - POSITION_ERROR_KM > (FASTEST_KM_PER_HOUR * Math.abs(now - last.at)) / HOUR
  ) {
    rules.push('impossibleTravel');
  }
  const score = rules.reduce((sum, rule) => sum + POINTS[rule], 0);
  return { score, rules, high: score >= HIGH_FRAUD_SCORE };
}
