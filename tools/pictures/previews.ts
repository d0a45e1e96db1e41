import { clipOf } from '@/figure/clip';
import { DARK } from '@/theme/palette';

import { aspectOf, type Layout } from './cells';
import { type Figure, LOOKS } from './figures';
import { still } from './outputs';
import { watchFrames, watchSheet } from './watchSheet';

const STRIP = { frames: 8, width: 1520, watchWidth: 220, gap: 8, label: 26 };

/** Eight moments of each move, then its poster as a watch shows it. An alternating move shows one side. */
export function filmstrips(figures: Figure[]): Layout {
  const width = STRIP.width + STRIP.watchWidth;
  const layout: Required<Layout> = { width, height: 0, cells: [], labels: [], background: DARK.hero };
  for (const { id, animation } of figures) {
    const clip = clipOf(animation);
    const framing = clip.frame();
    const aspect = aspectOf(framing);
    const columns = aspect > 0.8 ? STRIP.frames / 2 : STRIP.frames;
    const pitch = STRIP.width / columns;
    const size = { width: pitch - STRIP.gap, height: Math.min(300, Math.round(pitch / aspect)) };
    const { loopFrom, end } = clip.timeline;
    const step =
      loopFrom > 0 ? loopFrom / (STRIP.frames - 1) : end / STRIP.frames / (animation.alternate ? 2 : 1);

    for (let frame = 0; frame < STRIP.frames; frame++) {
      if (frame % columns === 0) layout.height += STRIP.gap + size.height + STRIP.label;
      const x = (frame % columns) * pitch + STRIP.gap;
      const y = layout.height - STRIP.label - size.height;
      layout.cells.push({
        x,
        y,
        scene: clip.sceneAt(frame * step),
        staging: { ...LOOKS.dark, framing, size },
      });
      layout.labels.push({
        text: `${(frame * step).toFixed(2)} s`,
        x: x + size.width / 2,
        y: layout.height - STRIP.gap,
      });
    }
    const watch = watchFrames(animation);
    const poster = watchSheet(animation).cells[watch.poster]!;
    const middle = STRIP.width + STRIP.watchWidth / 2;
    layout.cells.push({
      ...poster,
      x: middle - watch.cellWidth / 2,
      y: layout.height - STRIP.label - watch.cellHeight,
    });
    layout.labels.push({ text: id, x: middle, y: layout.height - STRIP.gap });
  }
  return layout;
}

/** One moment, large. */
export function closeUp({ animation }: Figure, time: number): Layout {
  const clip = clipOf(animation);
  const size = { width: 1100, height: 1000 };
  const staging = { ...LOOKS.dark, framing: clip.frame([time]), size };
  return { ...size, background: DARK.hero, cells: [{ x: 0, y: 0, scene: clip.sceneAt(time), staging }] };
}

/** Every move's still, with its name. */
export function contactSheet(figures: (Figure & { name: string })[]): Layout {
  const [columns, width, height] = [7, 288, 248];
  const layout: Required<Layout> = {
    width: columns * width,
    height: 0,
    cells: [],
    labels: [],
    background: DARK.hero,
  };
  figures.forEach((figure, index) => {
    const [x, y] = [(index % columns) * width, Math.floor(index / columns) * height];
    layout.cells.push(
      ...still(figure, 'dark').cells.map((cell) => ({ ...cell, x: cell.x + x, y: cell.y + y })),
    );
    layout.labels.push({ text: figure.name, x: x + width / 2, y: y + height - 18 });
    layout.height = y + height;
  });
  return layout;
}
