import type { Outbound, OutboundMessage } from '../network';
import { claimWriters } from './claims';
import type { Writers, Written } from './codec';
import { directoryWriters } from './directory';
import { lookupWriters } from './lookups';
import { membershipWriters } from './membership';
import { orderWriters } from './orders';
import { recallWriters } from './recalls';
import { reportWriters } from './reports';
import { requestWriters } from './requests';
import { settlementWriters } from './settlement';

const WRITERS: Writers = {
  ...lookupWriters,
  ...orderWriters,
  ...settlementWriters,
  ...directoryWriters,
  ...claimWriters,
  ...requestWriters,
  ...recallWriters,
  ...membershipWriters,
  ...reportWriters,
};

export const writeMessage = <Type extends OutboundMessage['type']>(message: Outbound<Type> & { type: Type }): Written =>
  WRITERS[message.type as Type](message);
