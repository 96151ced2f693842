import { listen } from '@kinkeli/dev/network/listen';
import { createBankApi } from '@kinkeli/server/bank/api';
import { openPool } from '@kinkeli/server/database/connect';
import type { Outside } from '@kinkeli/server/outside';
import { startServer } from '@kinkeli/server/app/server';
import type { PoolClient } from 'pg';
import { pino } from 'pino';

export interface Hooks {
  /** Runs around each commit: that of a transaction, or a write that is one by itself. */
  aroundCommit<Result>(statement: string, commit: () => Promise<Result>, kill: () => void): Promise<Result>;
  /** Gets each error that the server logs while it is alive. */
  onError(line: string): void;
  onDeath(): void;
}

const WRITE = /^\s*((insert|update|delete)\b|with "insert_)/i;

/** The real server, in this process. Once killed it reaches neither database nor network, and answers nobody. */
export async function startMortalServer(outside: Omit<Outside, 'pool' | 'log'>, databaseUrl: string, hooks: Hooks) {
  const pool = openPool(databaseUrl, 8);
  const clients = new Set<PoolClient>();
  let dead = false;

  const whileAlive = async (step) => {
    const result = dead ? undefined : await step();
    if (dead) throw new Error('Connection terminated');
    return result;
  };

  pool.on('remove', (client) => clients.delete(client));
  pool.on('connect', (client) => {
    clients.add(client);
    const query = client.query.bind(client);
    let inTransaction = false;
    client.query = (config, values, callback) => {
      const statement = config.text ?? config;
      const commits = inTransaction ? statement === 'commit' : WRITE.test(statement);
      if (/^(begin|commit|rollback$)/.test(statement)) inTransaction = statement.startsWith('begin');
      const run = () => whileAlive(() => query(config, values));
      const result = commits ? whileAlive(() => hooks.aroundCommit(statement, run, kill)) : run();
      return callback ? result.then((value) => callback(null, value), callback) : result;
    };
  });

  const { send, read } = outside.network;
  const server = await startServer({
    ...outside,
    pool,
    log: pino({ level: 'error', base: null, timestamp: false }, { write: (line) => dead || hooks.onError(line) }),
    network: { read, send: async (message, timeout) => (dead ? 'unknown' : send(message, timeout)) },
  });
  const [api, callbacks] = [await listen(server.api), await listen(server.callbacks)];
  const bank = await listen(createBankApi(server.context, () => 'Core'));

  let buried: Promise<unknown>;
  function stop() {
    dead = true;
    return (buried ??= Promise.all([
      api.close(),
      bank.close(),
      callbacks.close(),
      server.stop(),
      ...[...clients].map((client) => client.end()),
    ]).then(() => pool.end()));
  }
  function kill() {
    if (dead) return;
    void stop();
    hooks.onDeath();
  }

  return {
    apiUrl: api.url,
    bankUrl: bank.url,
    callbackUrl: callbacks.url,
    runDue: () => server.runDue().catch((error) => dead || hooks.onError(`${error.cause ?? error.stack}`)),
    idle: () => server.context.tasks.finished(),
    stop,
  };
}

export type MortalServer = Awaited<ReturnType<typeof startMortalServer>>;
