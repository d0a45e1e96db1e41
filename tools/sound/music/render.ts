import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Midi } from '@tonejs/midi';

import { type Format, samplesOf } from '../audio';

import { perform, type Piece } from './score';

export const MUSIC_FORMAT: Format = { rate: 48_000, channels: 2 };

const SOUNDFONT = process.env.SOUNDFONT ?? '/usr/share/sounds/sf2/FluidR3_GM.sf2';
const DRUM_CHANNEL = 9;
const CONTROLLERS = { volume: 7, pan: 10, reverb: 91 };
const BLEND_FRAMES = 2400;

/** From 0 to 1, different for each note and the same in every pass, as a player's touch. */
function touch(noteIndex: number): number {
  return (noteIndex * 0.618034) % 1;
}

/** Two passes, and the first bar of a third to blend the seam with. */
function midiOf(piece: Piece): Uint8Array {
  const { notes, beats } = perform(piece);
  const midi = new Midi();
  midi.header.setTempo(piece.bpm);
  const ticks = (beat: number): number => Math.round(beat * midi.header.ppq);

  Object.entries(piece.instruments).forEach(([name, { program, drums, volume, pan, reverb }], channel) => {
    const track = midi.addTrack();
    track.channel = drums ? DRUM_CHANNEL : channel;
    track.instrument.number = program;
    // All drums share one channel, so their volume goes into each stroke.
    track.addCC({ number: CONTROLLERS.volume, value: drums ? 1 : volume, ticks: 0 });
    track.addCC({ number: CONTROLLERS.pan, value: pan, ticks: 0 });
    track.addCC({ number: CONTROLLERS.reverb, value: reverb, ticks: 0 });
    notes.forEach((note, index) => {
      if (note.instrument !== name) return;
      for (const pass of note.beat < 4 ? [0, 1, 2] : [0, 1]) {
        track.addNote({
          midi: note.midi,
          ticks: ticks(pass * beats + note.beat + 0.015 * touch(index)),
          durationTicks: ticks(note.beats - 0.03),
          velocity: note.velocity * (drums ? volume : 1) * (0.95 + 0.1 * touch(index * 7)),
        });
      }
    });
  });
  return midi.toArray();
}

function synthesize(midi: Uint8Array): Float32Array {
  if (!existsSync(SOUNDFONT)) throw new Error(`${SOUNDFONT} is missing. Set SOUNDFONT to FluidR3_GM.sf2.`);
  const folder = mkdtempSync(join(tmpdir(), 'onemat-music-'));
  const [input, output] = [join(folder, 'piece.mid'), join(folder, 'piece.raw')];
  const room = ['room-size=0.7', 'damp=0.4', 'width=0.9', 'level=0.7'].flatMap((setting) => [
    '-o',
    `synth.reverb.${setting}`,
  ]);
  const file = ['-r', `${MUSIC_FORMAT.rate}`, '-T', 'raw', '-O', 'float', '-F', output];
  try {
    writeFileSync(input, midi);
    execFileSync('fluidsynth', ['-niq', '--chorus=0', ...room, ...file, SOUNDFONT, input]);
    return samplesOf(readFileSync(output));
  } finally {
    rmSync(folder, { recursive: true });
  }
}

/** The second pass, which starts in the ring of the first, so that its end runs on into its start. */
export function renderLoop(piece: Piece): Float32Array {
  const { rate, channels } = MUSIC_FORMAT;
  const length = Math.round((perform(piece).beats * 60 * rate) / piece.bpm) * channels;
  const samples = synthesize(midiOf(piece));
  const runOn = samples.subarray(2 * length, 2 * length + BLEND_FRAMES * channels);
  return samples.subarray(length, 2 * length).map((sample, index) => {
    const from = runOn[index] ?? sample;
    return from + ((sample - from) * index) / runOn.length;
  });
}
