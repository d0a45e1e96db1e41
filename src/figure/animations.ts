import type { ByFigure } from './figureId';
import type { Animation } from './motion/animation';
import { CARDIO } from './moves/cardio';
import { KNEELING_MOVES } from './moves/kneeling';
import { PLANKS } from './moves/planks';
import { PRONE_MOVES } from './moves/prone';
import { SCENES } from './moves/scenes';
import { SEATED_MOVES } from './moves/seated';
import { SIDE_LYING_MOVES } from './moves/sideLying';
import { STANDING_CORE_AND_UPPER } from './moves/standingCoreAndUpper';
import { STANDING_LOWER } from './moves/standingLower';
import { STANDING_STRETCHES } from './moves/standingStretches';
import { SUPINE_CORE } from './moves/supineCore';
import { SUPINE_STRENGTH } from './moves/supineStrength';
import { SUPINE_STRETCHES } from './moves/supineStretches';

export const ANIMATIONS: ByFigure<Animation> = {
  ...SCENES,
  ...STANDING_STRETCHES,
  ...STANDING_CORE_AND_UPPER,
  ...STANDING_LOWER,
  ...CARDIO,
  ...SUPINE_STRETCHES,
  ...SUPINE_CORE,
  ...SUPINE_STRENGTH,
  ...SIDE_LYING_MOVES,
  ...PRONE_MOVES,
  ...SEATED_MOVES,
  ...KNEELING_MOVES,
  ...PLANKS,
};
