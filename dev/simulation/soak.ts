import { fork } from 'node:child_process';
import { availableParallelism } from 'node:os';

import { addTally, simulate, type Tally } from './simulate';

const BATCHES = 40;
const BATCH_SIZE = 2500;
const firstSeed = Number(process.env.SEED ?? 1);

/** A batch that breaks a promise prints its schedule itself. */
function runBatch(seed: number): Promise<Tally> {
  return new Promise((resolve, reject) => {
    fork(__filename, [String(seed)])
      .on('message', (tally) => resolve(tally as Tally))
      .on('close', () => reject(new Error(`Seed ${seed} broke a promise`)));
  });
}

async function soak(): Promise<void> {
  const seeds = Array.from({ length: BATCHES }, (_, index) => firstSeed + index).values();
  const total = { completions: 0, handOvers: 0, kills: 0 };
  const work = async (): Promise<void> => {
    for (const seed of seeds) addTally(total, await runBatch(seed));
  };
  await Promise.all(Array.from({ length: availableParallelism() }, work));
  console.log(`${BATCHES * BATCH_SIZE} schedules broke no promise.`);
  console.log(
    `They held ${total.completions} completions, ${total.handOvers} hand-overs and ${total.kills} kills.`,
  );
}

const [batchSeed] = process.argv.slice(2);
if (batchSeed) void simulate(Number(batchSeed), BATCH_SIZE).then((tally) => process.send?.(tally));
else void soak();
