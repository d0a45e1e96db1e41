import type { Piece } from '../score';

const VERSE = 'Dmaj9 Gmaj9 Bm7 Aadd9 Em9 F#m7 Gmaj7 A7sus';
const BRIDGE = 'Bm7 F#m7 Gmaj7 D/F# Em9 Cmaj7 G/B A7sus';

/** Piano over a pad, in D major, with no drums. */
export const calm: Piece = {
  bpm: 72,
  instruments: {
    leftHand: { program: 0, volume: 0.68, pan: 0.45, reverb: 0.7 },
    melody: { program: 0, volume: 1, pan: 0.55, reverb: 0.8 },
    pad: { program: 89, volume: 0.28, pan: 0.5, reverb: 0.9 },
    harp: { program: 46, volume: 0.44, pan: 0.7, reverb: 0.8 },
  },
  voicings: {
    Dmaj9: 'D2 F#3 A3 C#4 E4',
    Gmaj9: 'G2 F#3 A3 B3 D4',
    Bm7: 'B2 F#3 A3 B3 D4',
    Aadd9: 'A2 E3 A3 B3 C#4',
    Em9: 'E2 G3 B3 D4 F#4',
    'F#m7': 'F#2 F#3 A3 C#4 E4',
    Gmaj7: 'G2 G3 B3 D4 F#4',
    A7sus: 'A2 G3 A3 D4 E4',
    'D/F#': 'F#2 F#3 A3 D4 E4',
    Cmaj7: 'C2 E3 G3 B3 E4',
    'G/B': 'B1 D3 G3 B3 D4',
  },
  sections: [
    {
      chords: VERSE,
      dynamic: 0.45,
      parts: {
        leftHand: 'pedal 0 1:.5 2:.5 >4 3 | 0 1:.5 3:.5 >4:2',
        melody: 'r:2 A4:2 | r:4 | r:2 F#4:2 | r:4 | r:2 B4:2 | A4:4 | r:4 | r:2 D5 E5',
        pad: 'chord:4',
      },
    },
    {
      chords: VERSE,
      dynamic: 0.46,
      parts: {
        leftHand: 'pedal 0 1:.5 2:.5 4 3 | 0:.5 1:.5 2:.5 3:.5 4 2',
        melody: `F#5:2 E5 A4 | B4:4 | D5:1.5 C#5:.5 D5 F#5 | E5:4 |
                 G5:.5 >F#5:1.5 E5 B4 | C#5:2 E5 A4 | B4:2 D5 F#5 | E5:4`,
        pad: 'chord:4',
      },
    },
    {
      chords: BRIDGE,
      dynamic: 0.49,
      parts: {
        leftHand: 'pedal 0+1:2 2+4:2',
        harp: 'pedal r:.5 1:.5 2:.5 3:.5 >4:.5 3:.5 2:.5 -3:.5',
        melody: `r F#5 A5 B5 | A5:3 E5 | F#5:1.5 G5:.5 F#5 D5 | A4:4 |
                 r B4 E5 F#5 | >G5:3 E5 | D5:2 B4 D5 | E5:4`,
        pad: 'chord:4',
      },
    },
    {
      chords: VERSE,
      dynamic: 0.45,
      parts: {
        leftHand: 'pedal 0 1 2 4 | 0 1 3:2',
        melody: 'F#5:2 E5 A4 | B4:4 | r:2 D5 F#5 | E5:4 | r:2 E4 B4 | A4:4 | r:2 B4 F#4 | -A4:4',
        pad: 'chord:4',
      },
    },
  ],
};
