import { parseArgs } from 'node:util';

import { integerField } from '@/domain/schemas/fields';
import { startBackend } from '@/test/support/backend';

import { runSimulation } from './runSimulation';

const MAX_PRINTED_VIOLATIONS = 20;

function parseOptions() {
  const { values } = parseArgs({
    options: { seed: { type: 'string', default: '1' }, orders: { type: 'string', default: '100' } },
  });
  return {
    seed: integerField(0, 2 ** 31 - 1, '--seed must be an integer from 0 to 2147483647.').validateSync(
      values.seed,
    ),
    orderCount: integerField(1, 100_000, '--orders must be an integer from 1 to 100000.').validateSync(
      values.orders,
    ),
  };
}

async function main() {
  const options = parseOptions();
  console.log(`Simulating ${options.orderCount} orders with seed ${options.seed}`);
  const backend = await startBackend();
  const { counts, violations } = await runSimulation(backend, {
    ...options,
    onProgress: (placedCount) => console.log(`${placedCount} orders placed`),
  });

  for (const name of Object.keys(counts).sort()) console.log(`${String(counts[name]).padStart(7)}  ${name}`);
  for (const violation of violations.slice(0, MAX_PRINTED_VIOLATIONS))
    console.error(`Violation: ${violation}`);
  console.log(`Seed ${options.seed}: ${violations.length} violations`);
  process.exitCode = violations.length > 0 ? 1 : 0;
  await backend.close();
}

main().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
