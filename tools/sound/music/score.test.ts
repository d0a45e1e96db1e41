import { expect, it } from 'vitest';

import { calm } from './pieces/calm';
import { steady } from './pieces/steady';
import { upbeat } from './pieces/upbeat';
import { perform } from './score';

const oneBar = (piano) => ({
  voicings: { Bb: 'Bb1 F3 Bb3 D4 F4' },
  sections: [{ chords: 'Bb', dynamic: 0.5, parts: { piano } }],
});

it.each(Object.entries({ calm, steady, upbeat }))(
  '%s is 32 bars of whole AAC frames, so that no padding breaks its loop',
  (_, piece) => {
    const { beats } = perform(piece);
    expect(beats).toBe(32 * 4);
    expect(((beats * 60 * 48_000) / piece.bpm) % 1024).toBe(0);
  },
);

it('reads named pitches, chord voices, rests and accents', () => {
  const { notes } = perform(oneBar('0+3:1.5 r:.5 >F#5 8'));
  expect(notes).toMatchObject([
    { midi: 34, beat: 0, beats: 1.5 },
    { midi: 62, beat: 0, beats: 1.5 },
    { midi: 78, beat: 2, beats: 1 },
    { midi: 46, beat: 3, beats: 1 },
  ]);
  expect(notes[2].velocity).toBeGreaterThan(notes[3].velocity);
});

it('refuses a short bar and an unknown pitch', () => {
  expect(() => perform(oneBar('C4:3'))).toThrow('has 3 beats');
  expect(() => perform(oneBar('H4:4'))).toThrow('"H4" is not a pitch');
});
