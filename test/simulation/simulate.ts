import { parseArgs } from 'node:util';

import { startServer } from '../startServer';
import { runSeed } from './runSeed';

const { values: options } = parseArgs({
  options: {
    first: { type: 'string', default: '1' },
    count: { type: 'string', default: '1000' },
    workers: { type: 'string', default: '3' },
  },
});

/** Runs `--count` seeds from `--first`. Each of the `--workers` has its own server and database. */
async function runSimulation() {
  const seeds = Array.from({ length: Number(options.count) }, (_, i) => Number(options.first) + i);
  const totals: Record<string, number> = {};
  const failedSeeds: number[] = [];
  let finishedCount = 0;
  process.once('SIGINT', () => seeds.splice(0));

  async function runWorker() {
    const server = await startServer();
    for (let seed = seeds.shift(); seed !== undefined; seed = seeds.shift()) {
      try {
        for (const [name, count] of Object.entries(await runSeed(server, seed))) {
          totals[name] = (totals[name] ?? 0) + count;
        }
      } catch (error) {
        failedSeeds.push(seed);
        console.error(`Seed ${seed} failed:`, error);
        // The seed may have ended while its server was down.
        await server.kill();
        await server.start();
      }
      if (++finishedCount % 50 === 0) console.log(`${finishedCount} seeds finished`);
    }
    await server.destroy();
  }

  await Promise.all(Array.from({ length: Number(options.workers) }, runWorker));
  console.table(Object.fromEntries(Object.entries(totals).sort()));
  console.log(`${finishedCount} seeds finished, ${failedSeeds.length} failed ${failedSeeds}`);
  process.exitCode = failedSeeds.length > 0 ? 1 : 0;
}

void runSimulation();
