import { simulate } from './simulate';

const SCHEDULES = 100_000;
const seed = Number(process.env.SEED ?? 1);

void simulate(seed, SCHEDULES).then(({ completions, handOvers, kills }) => {
  console.log(`${SCHEDULES} schedules from seed ${seed} broke no promise.`);
  console.log(`They held ${completions} completions, ${handOvers} hand-overs and ${kills} kills.`);
});
