import type { Category } from '@/domain/course';
import type { MoveId } from '@/domain/moveId';

export type Level = 1 | 2 | 3;

type Posture = 'standing' | 'kneeling' | 'allFours' | 'plank' | 'seated' | 'supine' | 'prone' | 'sideLying';

type Target =
  | 'abdominals'
  | 'abductors'
  | 'adductors'
  | 'backExtensors'
  | 'calves'
  | 'chest'
  | 'diaphragm'
  | 'frontTrunk'
  | 'glutes'
  | 'hamstrings'
  | 'hipFlexors'
  | 'hips'
  | 'lowerBack'
  | 'neck'
  | 'obliques'
  | 'quadriceps'
  | 'rearShoulder'
  | 'shoulders'
  | 'sideTrunk'
  | 'spine'
  | 'triceps'
  | 'trunk'
  | 'upperBack'
  | 'wholeBody';

type Trait = 'sided' | 'hold' | 'jumping' | 'loadsWrists' | 'loadsKnees';

export type Move = Record<Trait, boolean> & {
  category: Category;
  level: Level;
  /** Where the move starts and ends. */
  posture: Posture;
  targets: readonly Target[];
  easier?: MoveId;
};

export function move(
  category: Category,
  level: Level,
  posture: Posture,
  targets: readonly Target[],
  traits: readonly Trait[] = [],
  easier?: MoveId,
): Move {
  return {
    category,
    level,
    posture,
    targets,
    easier,
    sided: traits.includes('sided'),
    hold: traits.includes('hold'),
    jumping: traits.includes('jumping'),
    loadsWrists: traits.includes('loadsWrists'),
    loadsKnees: traits.includes('loadsKnees'),
  };
}
