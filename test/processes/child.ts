// A server process. Its parent moves its clock and receives its SMS.
import { once } from 'node:events';
import { listen } from '@kinkeli/dev/network/listen';
import { createClock } from '@kinkeli/dev/server/clock';
import { openPool } from '@kinkeli/server/database/connect';
import { createPiSpi } from '@kinkeli/server/gateways/pi-spi/adapter';
import { startServer } from '@kinkeli/server/app/server';
import { pino } from 'pino';
import { SETTINGS } from '../simulation/population';

const [databaseUrl, networkUrl, lead] = process.argv.slice(2);
const clock = createClock();
clock.advance(Number(lead));
const toParent = { send: async (message) => void process.send({ message }) };

const server = await startServer({
  settings: SETTINGS,
  pool: openPool(databaseUrl, 8),
  clock,
  log: pino({ level: 'silent' }),
  network: createPiSpi({ url: networkUrl }),
  mail: toParent,
  sms: toParent,
});
server.startWorker();

process.on('message', ({ advance }) => {
  clock.advance(advance);
  process.send({ answer: 'advanced' });
});
process.send({ answer: { apiUrl: (await listen(server.api)).url, callbackUrl: (await listen(server.callbacks)).url } });

await once(process, 'disconnect');
process.exit();
