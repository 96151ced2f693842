import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { ignore } from '../shared/problem';
import type { Device } from './device';
import { createQueue } from './queue';

const SIGN_OUTS = 'kinkeli.sign-outs';

/** It can sign its device out and do nothing else, so it may outlast a wipe, in plain storage. */
export const hashOfToken = (deviceToken: string): string => bytesToHex(sha256(utf8ToBytes(deviceToken)));

/** The hashes of the device tokens that this phone has given up, until the server has been told. */
export function createSignOuts({ storage }: Device) {
  const inTurn = createQueue();
  const loaded = storage
    .getItem(SIGN_OUTS)
    .catch(() => null)
    .then((text) => new Set(text?.split(' ')));

  /** If storage fails, the server is still told for as long as the app runs. */
  async function change(edit: (hashes: Set<string>) => void) {
    const hashes = await loaded;
    edit(hashes);
    const text = [...hashes].join(' ');
    await inTurn(() => (text ? storage.setItem(SIGN_OUTS, text) : storage.removeItem(SIGN_OUTS))).catch(ignore);
  }

  return {
    list: async () => [...(await loaded)],
    add: (tokenHash: string) => change((hashes) => hashes.add(tokenHash)),
    remove: (tokenHash: string) => change((hashes) => hashes.delete(tokenHash)),
  };
}
