import { createHash } from 'node:crypto';

import { clipOf } from '@/figure/clip';
import type { Scheme } from '@/theme/palette';

import { aspectOf, type Layout, pictureOf } from './cells';
import { type Figure, FIGURES, LOOKS } from './figures';
import { iconPicture, ICONS } from './icons';
import type { Picture } from './nodeSkia';
import { watchSheet } from './watchSheet';

/** Committed files that are rendered together, and a fingerprint of all that decides how they look. */
export type Output = { fingerprint: string; files: Record<string, Picture> };

export const FINGERPRINTS_FILE = 'assets/pictures/fingerprints.json';
const STILL = { width: 288, height: 216, margin: 12 };

// Geometry is rounded, since the last digits of a sine differ between processors.
const rounded = (key: string, value: unknown): unknown => {
  if (key === 'path' && Array.isArray(value)) return (value as number[][]).reduce(foldCommand, 0);
  return typeof value === 'number' ? hundredths(value) : value;
};
const hundredths = (value: number): number => Math.floor(value * 100 + Math.SQRT1_2);
const foldCommand = (hash: number, command: number[]): number =>
  command.reduce((sum, value) => (Math.imul(sum, 31) + hundredths(value)) | 0, hash);
const fingerprintOf = (data: unknown): string =>
  createHash('sha256').update(JSON.stringify(data, rounded)).digest('hex').slice(0, 16);

/** The poster alone, as large as fits. */
export function still({ animation }: Figure, scheme: Scheme): Layout {
  const clip = clipOf(animation);
  const framing = clip.frame([clip.poster]);
  const width = STILL.width - 2 * STILL.margin;
  const height = Math.min(STILL.height - 2 * STILL.margin, width / aspectOf(framing));
  const staging = { ...LOOKS[scheme], framing, size: { width, height } };
  const cell = { x: STILL.margin, y: (STILL.height - height) / 2, scene: clip.sceneAt(clip.poster), staging };
  return { width: STILL.width, height: STILL.height, cells: [cell] };
}

function outputOf<T>(sources: Record<string, T>, toPicture: (source: T) => Picture): Output {
  const files = Object.fromEntries(
    Object.entries(sources).map(([file, source]) => [file, toPicture(source)]),
  );
  return { fingerprint: fingerprintOf(sources), files };
}

function figureOutput(figure: Figure): Output {
  const layouts = {
    [`assets/pictures/stills/${figure.id}_light.webp`]: still(figure, 'light'),
    [`assets/pictures/stills/${figure.id}_dark.webp`]: still(figure, 'dark'),
    [`assets/pictures/watch/${figure.id}.webp`]: watchSheet(figure.animation),
  };
  return outputOf(layouts, pictureOf);
}

export const OUTPUTS: { name: string; plan: () => Output }[] = [
  { name: 'icons', plan: () => outputOf(ICONS, iconPicture) },
  ...FIGURES.map((figure) => ({ name: figure.id, plan: () => figureOutput(figure) })),
];
