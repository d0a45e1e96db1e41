import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export type Format = { rate: number; channels: 1 | 2 };
export type Loudness = { lufs: number; truePeakDb: number };
export type Decoded = { samples: Float32Array; loudness: Loudness };

export function samplesOf(bytes: Uint8Array): Float32Array {
  return new Float32Array(new Uint8Array(bytes).buffer);
}

export function bytesOf(samples: Float32Array): Buffer {
  return Buffer.from(samples.buffer, samples.byteOffset, samples.byteLength);
}

function ffmpeg(args: string[], input?: Float32Array): Promise<{ stdout: Buffer; stderr: Buffer }> {
  const run = promisify(execFile)('ffmpeg', ['-hide_banner', '-nostats', '-y', ...args], {
    encoding: 'buffer',
    maxBuffer: Infinity,
  });
  run.child.stdin?.end(input && bytesOf(input));
  return run;
}

function raw({ rate, channels }: Format): string[] {
  return ['-f', 'f32le', '-ar', `${rate}`, '-ac', `${channels}`];
}

/** A file's samples in `format`, and its loudness as it is stored. */
export async function decode(file: string, format: Format): Promise<Decoded> {
  // EBU R 128 works in blocks of 0.4 s, so the sound is measured on repeat in case it is shorter.
  const meter = ['-af', 'aloop=loop=2:size=1e7,ebur128=peak=true:framelog=verbose', '-f', 'null', '-'];
  const { stdout, stderr } = await ffmpeg(['-i', file, ...raw(format), '-', ...meter]);
  const summary = /.*I:\s+(\S+) LUFS.*Peak:\s+(\S+) dBFS/s.exec(stderr.toString());
  if (!summary) throw new Error(`ffmpeg gave no loudness for ${file}:\n${stderr}`);
  return {
    samples: samplesOf(stdout),
    loudness: { lufs: Number(summary[1]), truePeakDb: Number(summary[2]) },
  };
}

export async function encode(
  samples: Float32Array,
  format: Format,
  { file, filters, kbps }: { file: string; filters: string[]; kbps: number },
): Promise<void> {
  const aac = ['-c:a', 'aac', '-b:a', `${kbps}k`, '-movflags', '+faststart', '-bitexact'];
  // On its default clock, the container would round the length to a millisecond.
  const clock = ['-movie_timescale', `${format.rate}`];
  await ffmpeg([...raw(format), '-i', '-', '-af', filters.join(), ...aac, ...clock, file], samples);
}

export function rmsDb(samples: Float32Array): number {
  return 10 * Math.log10(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
}
