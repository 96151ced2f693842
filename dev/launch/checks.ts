import { networkInterfaces } from 'node:os';
import pg from 'pg';
import { listen } from '../network/listen';
import { createDatabaseIfMissing } from '../server/database';

const EXAMPLE = 'DATABASE_URL=postgres://user:password@host:5432/kinkeli_dev';

export async function checkPort(port: number, host: string, user: string) {
  const listener = await listen(() => {}, port, host).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(
      `Port ${port}, which ${user} needs, is taken. Stop the program that uses it (lsof -i :${port} names it) and try again.`,
    );
  });
  await listener.close();
}

export async function checkDatabase(databaseUrl: string) {
  if (!/^postgres(ql)?:\/\//.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new Error(`DATABASE_URL is not a PostgreSQL address. Write it as ${EXAMPLE}`);
  }
  const server = `PostgreSQL at ${new URL(databaseUrl).host || 'its default address'}`;
  await createDatabaseIfMissing(databaseUrl).catch((error: Error) => {
    // The driver itself throws the SASL error, when the server wants a password and the address has none.
    throw error instanceof pg.DatabaseError || error.message.startsWith('SASL')
      ? new Error(`${server} refused (${error.message}). Name a user who may create databases: ${EXAMPLE}`)
      : new Error(`${server} does not answer. Start it, or give its address: ${EXAMPLE}`);
  });
}

/** Docker, virtual machines and VPNs add interfaces that a phone cannot reach. */
const VIRTUAL_INTERFACE = /^(br-|bridge|docker|tailscale|tap|tun|utun|vbox|veth|vEthernet|virbr|vmnet|wg)/;

export function lanAddress(interfaces = networkInterfaces()): string {
  const found = Object.entries(interfaces)
    .flatMap(([name, addresses = []]) => (VIRTUAL_INTERFACE.test(name) ? [] : addresses))
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!found) throw new Error('This computer is on no network. Join the same one as the phone, or leave out --lan.');
  return found.address;
}
