const BEATS_PER_BAR = 4;

/** A General MIDI program, or a drum kit. Volume, pan (0.5 is the middle) and reverb run from 0 to 1. */
type Instrument = { program: number; drums?: boolean; volume: number; pan: number; reverb: number };

/**
 * A part is bars between `|`, repeated to fill its section. A note is `pitch:beats`, one beat if left out,
 * with `>` in front for an accent or `-` for a ghost note. A pitch is a name (`F#5`), `r` for a rest, a drum,
 * a voice of the bar's chord (`0` is its bass and `8` the octave above), `chord`, or several joined by `+`.
 * A part that starts with `pedal` lets each note ring to the end of its bar.
 */
type Section = { chords: string; dynamic: number; parts: Record<string, string> };

export type Piece = {
  bpm: number;
  instruments: Record<string, Instrument>;
  /** The bass, then four voices from the bottom up. */
  voicings: Record<string, string>;
  sections: Section[];
};

type Note = { instrument: string; midi: number; beat: number; beats: number; velocity: number };

const DRUMS: Record<string, number> = {
  kick: 36,
  rim: 37,
  clap: 39,
  hat: 42,
  open: 46,
  conga: 63,
  tumba: 64,
  shaker: 82,
};
const STRESS: Record<string, number> = { '>': 1.15, '-': 0.72 };

function midiOf(name: string): number {
  const [, letter, accidental, octave] = /^([A-G])([#b]?)(\d)$/.exec(name) ?? [];
  if (!letter) throw new Error(`"${name}" is not a pitch.`);
  const shift = Number(accidental === '#') - Number(accidental === 'b');
  return 12 * (Number(octave) + 1) + 'C D EF G A B'.indexOf(letter) + shift;
}

function pitchesOf(symbol: string, voicing: number[]): number[] {
  if (symbol === 'r') return [];
  if (symbol === 'chord') return voicing.slice(1);
  if (symbol === '8') return voicing.slice(0, 1).map((bass) => bass + 12);
  return [DRUMS[symbol] ?? voicing[Number(symbol)] ?? midiOf(symbol)];
}

function barNotes(bar: string, voicing: number[], pedal: boolean): Omit<Note, 'instrument'>[] {
  const notes = [];
  let beat = 0;
  for (const [, stress = '', symbols = '', length = '1'] of bar.matchAll(/([>-]?)([^\s:]+)(?::(\S+))?/g)) {
    const beats = pedal ? BEATS_PER_BAR - beat : Number(length);
    const pitches = symbols.split('+').flatMap((symbol) => pitchesOf(symbol, voicing));
    notes.push(...pitches.map((midi) => ({ midi, beat, beats, velocity: STRESS[stress] ?? 1 })));
    beat += Number(length);
  }
  if (beat !== BEATS_PER_BAR) throw new Error(`The bar "${bar.trim()}" has ${beat} beats.`);
  return notes;
}

export function perform(piece: Piece): { notes: Note[]; beats: number } {
  const notes: Note[] = [];
  let beats = 0;
  for (const { chords, dynamic, parts } of piece.sections) {
    const names = chords.split(' ');
    for (const [index, name] of names.entries()) {
      const voicing = piece.voicings[name]?.split(' ').map(midiOf);
      if (!voicing) throw new Error(`The chord "${name}" has no voicing.`);
      // Each phrase swells toward its middle and settles again.
      const level = dynamic * (0.94 + 0.1 * Math.sin((Math.PI * index) / Math.max(1, names.length - 1)));
      for (const [instrument, part] of Object.entries(parts)) {
        const bars = part.replace(/^pedal/, '').split('|');
        for (const note of barNotes(bars[index % bars.length] ?? '', voicing, part.startsWith('pedal'))) {
          notes.push({ ...note, instrument, beat: beats + note.beat, velocity: note.velocity * level });
        }
      }
      beats += BEATS_PER_BAR;
    }
  }
  return { notes, beats };
}
