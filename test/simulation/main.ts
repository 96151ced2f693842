import { openSync, writeSync } from 'node:fs';
import { parseArgs } from 'node:util';
import type { Tally } from './faults';
import { simulate, type Simulation } from './simulate';

const USAGE = 'Usage: npm run simulate -- --seed N --operations N [--wire-log FILE]';

function wholeNumber(option: string, text: string): number {
  if (!/^\d{1,15}$/.test(text)) throw new Error(`--${option} takes a whole number.`);
  return Number(text);
}

function readOptions(): Simulation {
  try {
    const { values } = parseArgs({
      options: {
        seed: { type: 'string', default: '1' },
        operations: { type: 'string', default: '5000' },
        'wire-log': { type: 'string' },
      },
    });
    const [seed, operations] = [wholeNumber('seed', values.seed), wholeNumber('operations', values.operations)];
    if (values['wire-log'] === undefined) return { seed, operations };
    const log = openSync(values['wire-log'], 'w');
    return { seed, operations, onMessage: (message) => writeSync(log, `${JSON.stringify(message)}\n`) };
  } catch (error) {
    console.error(`${error.message}\n${USAGE}`);
    process.exit(2);
  }
}

function print(title: string, tally: Tally) {
  console.log(`\n${title}`);
  for (const kind of [...tally.keys()].sort()) console.log(`${String(tally.get(kind)).padStart(8)}  ${kind}`);
}

const options = readOptions();
console.log(`Seed ${options.seed}, ${options.operations} operations`);
const report = await simulate(options);
print('Operations', report.operations);
print('How they ended', report.outcomes);
print('Faults', report.faults);
print("Transfers in the bank's books", report.transfers);
print('Settled by the network, by channel and kind of payee', report.channels);

const broken = report.findings.filter(({ violations }) => violations > 0);
for (const { rule, violations, examples } of broken) {
  console.log(`\nVIOLATED (${violations}): ${rule}\n${examples.map((example) => `  ${example}`).join('\n')}`);
}
console.log(
  `\n${report.findings.length} rules checked, ${broken.length} violated, in ${Math.round(process.uptime())} s`,
);
process.exitCode = broken.length > 0 ? 1 : 0;
