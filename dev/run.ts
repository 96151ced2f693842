import { parseArgs } from 'node:util';
import { startConsole } from './console/serve';
import { checkDatabase, checkPort, lanAddress } from './launch/checks';
import { startMetro } from './launch/metro';
import { LOOPBACK } from './network/listen';
import { startWorld } from './server/world';

const PORTS = { api: 4000, console: 4100, metro: 8081 };
const LOCAL_DATABASE = 'postgres://localhost:5432/kinkeli_dev';

const running: { stop(): Promise<void> }[] = [];
// Ctrl-C may arrive twice, from the terminal and from npm, so the listeners stay.
const interrupted = new Promise((resolve) => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
});

try {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const host = lan ? lanAddress() : LOOPBACK;
  const databaseUrl = process.env.DATABASE_URL || LOCAL_DATABASE;
  await checkPort(PORTS.api, host, 'the API');
  await checkPort(PORTS.console, LOOPBACK, 'the console');
  await checkPort(PORTS.metro, LOOPBACK, 'Metro');
  await checkDatabase(databaseUrl);

  const metro = startMetro({ port: PORTS.metro, apiUrl: `http://${host}:${PORTS.api}`, lanHost: lan ? host : null });
  running.push(metro);
  const world = await startWorld({ databaseUrl, host, port: PORTS.api, appOrigin: metro.app().url });
  running.push(world);
  running.push(await startConsole(PORTS.console, world.routes, metro.app));

  console.log(`Kinkeli is running at http://localhost:${PORTS.console} (Ctrl-C stops it)`);
  if (lan) console.log('To open it on a phone, scan the code in the console. Anyone on this network can reach it.');
  const end = await Promise.race([interrupted, metro.crashed]);
  if (end instanceof Error) throw end;
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
} finally {
  await Promise.all(running.map((part) => part.stop()));
}
