import type { Piece } from '../score';

const VERSE = 'Fmaj9 Am7 Dm9 F7 Bbmaj9 Am7 Gm7 C9sus';
const BRIDGE = 'Bbmaj9 C6 Am7 Dm9 Gm7 Am7 Bbmaj9 C9sus';

const GROOVE = {
  keys: 'chord:1.5 -chord:2 r:.5 | chord:2.5 -chord -3+4:.5',
  bass: '>0:1.5 0:.5 r:.5 0 -8:.5 | >0:1.5 -0:.5 0:1.5 r:.5',
  drums: 'kick rim:.5 -kick:.5 r:.5 kick:.5 rim | kick rim kick rim:.5 -conga:.5',
  shaker: 'shaker:.5 -shaker:.5 '.repeat(4),
};

/** Electric piano and vibraphone over a light groove, in F major. */
export const steady: Piece = {
  bpm: 96,
  instruments: {
    keys: { program: 4, volume: 0.52, pan: 0.42, reverb: 0.45 },
    bass: { program: 33, volume: 0.66, pan: 0.5, reverb: 0.05 },
    vibraphone: { program: 11, volume: 1, pan: 0.6, reverb: 0.6 },
    guitar: { program: 24, volume: 0.5, pan: 0.72, reverb: 0.45 },
    drums: { program: 0, drums: true, volume: 0.9, pan: 0.5, reverb: 0.25 },
    shaker: { program: 0, drums: true, volume: 0.55, pan: 0.5, reverb: 0.25 },
  },
  voicings: {
    Fmaj9: 'F2 A3 C4 E4 G4',
    Am7: 'A1 G3 A3 C4 E4',
    Dm9: 'D2 F3 A3 C4 E4',
    F7: 'F2 F3 A3 C4 Eb4',
    Bbmaj9: 'Bb1 F3 A3 C4 D4',
    Gm7: 'G1 F3 G3 Bb3 D4',
    C9sus: 'C2 G3 Bb3 D4 F4',
    C6: 'C2 G3 A3 C4 E4',
  },
  sections: [
    { chords: VERSE, dynamic: 0.52, parts: { ...GROOVE, guitar: 'pedal r:4 | r:1.5 2:.5 3:.5 4:1.5' } },
    {
      chords: VERSE,
      dynamic: 0.54,
      parts: {
        ...GROOVE,
        vibraphone: `r:.5 A4:.5 C5:.5 D5:.5 >E5:1.5 C5:.5 | G4:.5 A4:2.5 r |
                     r:.5 A4:.5 C5:.5 D5:.5 >E5:1.5 D5:.5 | C5:3 r |
                     r:.5 D5:.5 F5:.5 G5:.5 >A5 F5 | E5:1.5 C5:.5 A4:2 | Bb4:1.5 D5:.5 F5 D5 | C5:3 r`,
      },
    },
    {
      chords: BRIDGE,
      dynamic: 0.57,
      parts: {
        ...GROOVE,
        keys: 'chord:4',
        guitar: 'pedal 1:.5 -3:.5 2:.5 >4:.5 -1:.5 3:.5 4:.5 -2:.5',
        vibraphone: `F5:1.5 D5:1.5 C5:.5 D5:.5 | E5:3 r | E5:1.5 C5:1.5 A4:.5 C5:.5 | D5:3 r |
                     Bb4:1.5 D5:1.5 F5 | E5:1.5 >G5:1.5 E5 | F5:2 D5 C5 | D5:2 C5:2`,
      },
    },
    {
      chords: 'Fmaj9 Am7 Dm9 F7',
      dynamic: 0.53,
      parts: {
        ...GROOVE,
        guitar: `r:.5 >A4:.5 >C5:.5 >D5:.5 >E5:1.5 C5:.5 | G4:.5 >A4:3.5 |
                 r:.5 >A4:.5 >C5:.5 >D5:.5 >E5:1.5 D5:.5 | >C5:4`,
      },
    },
    {
      chords: 'Bbmaj9 Am7 Gm7 C9sus',
      dynamic: 0.5,
      parts: {
        keys: 'chord:4',
        bass: '0:4',
        shaker: GROOVE.shaker,
        vibraphone: 'D5:2 F5:2 | E5:2 C5:2 | Bb4:2 D5:2 | -G4:4',
      },
    },
  ],
};
