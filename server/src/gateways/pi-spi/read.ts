import type { InboundMessage } from '../network';
import { directoryReaders } from './directory';
import { failureReaders } from './failures';
import { lookupReaders } from './lookups';
import { availabilityTest, membershipReaders } from './membership';
import { noticeReaders } from './notices';
import { recallReaders } from './recalls';
import { requestReaders } from './requests';
import { settlementReaders } from './settlement';
import { unreadableLookupAnswer } from './unreadable';

const READERS = new Map(
  Object.entries({
    ...lookupReaders,
    ...settlementReaders,
    ...directoryReaders,
    ...requestReaders,
    ...recallReaders,
    ...membershipReaders,
    ...failureReaders,
    ...noticeReaders,
    '/transferts': (body: unknown) => availabilityTest(body) ?? settlementReaders['/transferts'](body),
  }),
);

export function readCallback(written: string, body: unknown): InboundMessage | null {
  const path = `/${written.toLowerCase().split('/').filter(Boolean).join('/')}`;
  try {
    return READERS.get(path)?.(body) ?? unreadableLookupAnswer(path, body);
  } catch {
    // A body that trips its reader is kept like any other that cannot be read.
    return unreadableLookupAnswer(path, body);
  }
}
