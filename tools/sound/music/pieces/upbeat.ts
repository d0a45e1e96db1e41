import type { Piece } from '../score';

const VERSE = 'A E/G# F#m7 Dadd9 A/C# Bm7 Dadd9 Esus';
const BRIDGE = 'Dadd9 E C#m7 F#m7 Bm7 C#m7 Dadd9 E';

const FOUR_ON_THE_FLOOR = '>kick kick+clap >kick kick+clap |';
const GROOVE = {
  piano: '>chord r:.5 chord r:.5 chord:.5 r:.5 | >chord r:.5 chord:.5 r:.5 chord -chord:.5',
  bass: '>0:.75 r:.25 r:.5 0:.5 >0:.5 r:.5 0:.5 -8:.5',
  drums: `${FOUR_ON_THE_FLOOR.repeat(3)} >kick kick+clap >kick:.5 -conga:.5 kick+clap:.5 -tumba:.5`,
  hats: `${'-hat:.5 >hat:.5 '.repeat(4)}| ${'-hat:.5 >hat:.5 '.repeat(3)} -hat:.5 -open:.5`,
};
const PICKING = 'r:.5 3:.25 -3:.25 r:.5 4:.5 r:.5 3:.25 -3:.25 2:.5 3:.5';

/** Piano and marimba over a dance beat, in A major. */
export const upbeat: Piece = {
  bpm: 120,
  instruments: {
    piano: { program: 0, volume: 0.72, pan: 0.42, reverb: 0.35 },
    bass: { program: 33, volume: 0.78, pan: 0.5, reverb: 0.05 },
    marimba: { program: 12, volume: 0.8, pan: 0.58, reverb: 0.5 },
    guitar: { program: 27, volume: 0.62, pan: 0.78, reverb: 0.35 },
    strings: { program: 50, volume: 0.33, pan: 0.35, reverb: 0.7 },
    drums: { program: 0, drums: true, volume: 0.9, pan: 0.5, reverb: 0.2 },
    hats: { program: 0, drums: true, volume: 0.8, pan: 0.5, reverb: 0.2 },
  },
  voicings: {
    A: 'A1 A3 C#4 E4 A4',
    'E/G#': 'G#1 G#3 B3 E4 G#4',
    'F#m7': 'F#1 A3 C#4 E4 F#4',
    Dadd9: 'D2 A3 D4 E4 F#4',
    'A/C#': 'C#2 A3 C#4 E4 A4',
    Bm7: 'B1 A3 B3 D4 F#4',
    Esus: 'E2 A3 B3 E4 A4',
    E: 'E2 G#3 B3 E4 G#4',
    'C#m7': 'C#2 G#3 B3 E4 G#4',
  },
  sections: [
    { chords: VERSE, dynamic: 0.6, parts: { ...GROOVE, guitar: PICKING } },
    {
      chords: VERSE,
      dynamic: 0.62,
      parts: {
        ...GROOVE,
        marimba: `>E5:.5 E5:.5 r:.5 C#5 E5:.5 F#5 | >E5:1.5 B4:1.5 r |
                  >C#5:.5 C#5:.5 r:.5 A4 C#5:.5 E5 | >F#5:1.5 D5:1.5 r |
                  >E5:.5 E5:.5 r:.5 C#5 E5:.5 A5 | >F#5:1.5 D5 C#5:.5 B4 | A4:.5 B4:.5 D5:.5 >F#5 E5:.5 D5 | E5:2 r:2`,
      },
    },
    {
      chords: BRIDGE,
      dynamic: 0.65,
      parts: {
        ...GROOVE,
        bass: '>0:.5 -8:.5 0:.5 -8:.5 '.repeat(2),
        guitar: PICKING,
        strings: 'chord:4',
        marimba: `F#5+A5:1.5 D5+F#5:1.5 F#5+A5 | E5+G#5:1.5 B4+E5:1.5 r |
                  E5+G#5:1.5 C#5+E5:1.5 G#5+B5 | F#5+A5:1.5 C#5+F#5:1.5 r |
                  D5+F#5:1.5 B4+D5:1.5 D5+F#5 | E5+G#5:1.5 C#5+E5:1.5 E5+G#5 |
                  F#5+A5:1.5 D5+F#5:1.5 F#5+A5 | G#5+B5:2 G#5:.5 F#5:.5 E5`,
      },
    },
    {
      chords: 'A E/G# F#m7 Dadd9',
      dynamic: 0.62,
      parts: {
        ...GROOVE,
        strings: '-chord:4',
        marimba: '>E5:.5 E5:.5 r:.5 C#5 E5:.5 F#5 | >E5:1.5 B4:1.5 r | r:1.5 A4 C#5:.5 E5 | F#5:2 r:2',
      },
    },
    {
      chords: 'A/C# Bm7 Dadd9 Esus',
      dynamic: 0.58,
      parts: {
        piano: 'pedal chord:1.5 2+4:1.5 3',
        bass: '0:4',
        guitar: PICKING,
        strings: '-chord:4',
        drums: 'kick -kick kick -kick',
        hats: GROOVE.hats,
      },
    },
  ],
};
