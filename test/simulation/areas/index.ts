import type { Area } from './area';
import { bank } from './bank';
import { claims } from './claims';
import { directory } from './directory';
import { incoming } from './incoming';
import { payments } from './payments';
import { pinResets } from './pin-resets';
import { requests } from './requests';
import { resolutions } from './resolutions';
import { returns } from './returns';
import { schedules } from './schedules';

/** They predict in this order, so an area sees the movements of those before it. */
export const AREAS: (() => Area)[] = [
  payments,
  requests,
  schedules,
  directory,
  incoming,
  returns,
  resolutions,
  pinResets,
  bank,
  claims,
];
