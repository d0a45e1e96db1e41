import { ANIMATIONS } from '@/figure/animations';
import { PALETTES } from '@/figure/drawing/palette';
import type { FigureId } from '@/figure/figureId';
import type { Animation } from '@/figure/motion/animation';
import { DARK, LIGHT } from '@/theme/palette';

export type Figure = { id: FigureId; animation: Animation };

export const FIGURES: Figure[] = Object.entries(ANIMATIONS).map(([id, animation]) => ({
  id: id as FigureId,
  animation,
}));

export const LOOKS = {
  light: { palette: PALETTES.light, matColor: LIGHT.heroMat },
  dark: { palette: PALETTES.dark, matColor: DARK.heroMat },
};

export function figureNamed(name: string): Figure {
  const figure = FIGURES.find(({ id }) => id === name);
  if (!figure) throw new Error(`No animation is called "${name}". They are listed in src/figure/moves.`);
  return figure;
}
