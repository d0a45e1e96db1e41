// One MET for 65 kg. The watch does not tell apps the wearer's own resting rate.
const RESTING_KCAL_PER_MS = 65 / 3_600_000;

export type ActiveEnergy = {
  setPaused: (paused: boolean) => void;
  /** Takes resting burn out of the watch's total. The result never falls. */
  fromTotal: (totalKcal: number) => number;
};

export function startActiveEnergy(): ActiveEnergy {
  let countedAt = performance.now();
  let paused = false;
  let restingKcal = 0;
  let activeKcal = 0;

  function countRest(): void {
    const now = performance.now();
    if (!paused) restingKcal += (now - countedAt) * RESTING_KCAL_PER_MS;
    countedAt = now;
  }

  return {
    setPaused(next) {
      countRest();
      paused = next;
    },
    fromTotal(totalKcal) {
      countRest();
      activeKcal = Math.max(activeKcal, totalKcal - restingKcal);
      return activeKcal;
    },
  };
}
