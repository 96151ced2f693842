import type { OwnParty } from './parties';

export type DirectoryOut =
  /** With no `phone`, it asks for a payment address. */
  | { type: 'createAlias'; id: string; holder: OwnParty; phone: string | null }
  /** Of the holder, it carries only the phone, the city and a passport's number. */
  | { type: 'modifyAlias'; alias: string; holder: OwnParty }
  | { type: 'removeAlias'; alias: string; accountClosed: boolean };

/** A `cause` is in the network's words, for the operator. */
export type DirectoryIn =
  | {
      type: 'aliasCreated';
      id: string;
      /** The phone number or the new payment address, and null when the network refused. */
      alias: string | null;
      cause?: string;
      /** A refusal may quote an entry that the customer already has. */
      quotedAddress?: string;
    }
  | { type: 'aliasModified'; alias: string }
  | { type: 'aliasRemoved'; alias: string }
  /** Of a modification or a removal. */
  | { type: 'aliasChangeRefused'; alias: string; cause?: string };
