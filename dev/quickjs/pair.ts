import type { Session } from '@/domain/workout/view';

import { buildBundle } from '../../tools/appleWatch/bundle';
import { createWorld, type World } from '../simulation/world';

import { type AppleWatch, wearAppleWatch } from './appleWatch';

const bundle = buildBundle();

type Pair = World & { apple: AppleWatch; history: () => readonly Session[] };

/** The phone's runtime, open, and an Apple Watch with the shipped bundle, closed and with the wrist down. */
export async function launchPair(): Promise<Pair> {
  const world = createWorld();
  const apple = wearAppleWatch(world, bundle);
  await world.phone.launch();
  return { ...world, apple, history: () => world.phone.screen().sessions };
}
