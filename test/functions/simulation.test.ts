import { MINUTE_MS } from '@/domain/time';
import { runSimulation } from '@/test/simulation/runSimulation';
import { setUpBackend } from '@/test/support/backend';

const backend = setUpBackend();

test(
  '30 concurrent orders with injected faults break no invariant',
  async () => {
    const { violations, counts } = await runSimulation(backend, { seed: 1, orderCount: 30 });

    expect(violations).toEqual([]);
    expect(counts['orders: delivered']).toBeGreaterThan(0);
  },
  5 * MINUTE_MS,
);
