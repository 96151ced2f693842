import type { InboundMessage } from '../network';
import { directoryReaders } from './directory';
import { lookupReaders } from './lookups';
import { availabilityTest, membershipReaders } from './membership';
import { requestReaders } from './requests';
import { settlementReaders } from './settlement';

const READERS = new Map(
  Object.entries({
    ...lookupReaders,
    ...settlementReaders,
    ...directoryReaders,
    ...requestReaders,
    ...membershipReaders,
    '/transferts': (body: unknown) => availabilityTest(body) ?? settlementReaders['/transferts'](body),
  }),
);

export const readCallback = (path: string, body: unknown): InboundMessage | null => READERS.get(path)?.(body) ?? null;
