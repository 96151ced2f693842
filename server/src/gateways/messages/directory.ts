import type { OwnParty } from './parties';

export type DirectoryOut =
  /** With no `phone`, it asks for a payment address. Sending the same `id` again gives the same answer. */
  { type: 'createAlias'; id: string; holder: OwnParty; phone: string | null } | { type: 'removeAlias'; alias: string };

export type DirectoryIn =
  /** `alias` is the phone number or the new payment address, and null when the network refused. */
  { type: 'aliasCreated'; id: string; alias: string | null } | { type: 'aliasRemoved'; alias: string };
