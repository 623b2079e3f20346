import { parseArgs } from 'node:util';

import { DevApi } from '../api/DevApi';
import { HttpBackend } from '../server/HttpBackend';
import { MemoryBackend } from '../server/MemoryBackend';
import { Simulation } from './Simulation';

/** Small, so that most pulls have several pages. */
const MEMORY_PAGE_SIZE = 7;

const { values: options } = parseArgs({
  options: {
    seeds: { type: 'string', default: '100' },
    'first-seed': { type: 'string', default: '1' },
    server: { type: 'string' },
  },
});

async function runSimulations(firstSeed: number, seedCount: number): Promise<void> {
  if (!Number.isInteger(firstSeed) || !Number.isInteger(seedCount) || seedCount < 1) {
    throw new Error('--seeds must be a positive integer and --first-seed an integer');
  }
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed += 1) {
    const backend = options.server
      ? await HttpBackend.create(new DevApi(options.server))
      : new MemoryBackend(MEMORY_PAGE_SIZE);
    await new Simulation(seed, backend).run().catch((cause: unknown) => {
      throw new Error(`Seed ${seed} failed. Repeat it with --first-seed ${seed} --seeds 1`, {
        cause,
      });
    });
  }
  console.log(`simulation: ${seedCount} passed, 0 failed`);
}

runSimulations(Number(options['first-seed']), Number(options.seeds)).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
