import type { InboundMessage } from '../network';
import { directoryReaders } from './directory';
import { lookupReaders } from './lookups';
import { requestReaders } from './requests';
import { settlementReaders } from './settlement';

const READERS = new Map(
  Object.entries({ ...lookupReaders, ...settlementReaders, ...directoryReaders, ...requestReaders }),
);

export const readCallback = (path: string, body: unknown): InboundMessage | null => READERS.get(path)?.(body) ?? null;
