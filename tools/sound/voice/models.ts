import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

import type { Language } from '@/domain/language';

import { bytesOf, type Format, samplesOf } from '../audio';
import { packageFile, projectPath } from '../paths';

import { type Take, VOICES } from './script';

export const SPEECH_FORMAT: Format = { rate: 24_000, channels: 1 };
export const LISTENING_FORMAT: Format = { rate: 16_000, channels: 1 };

type Pause = [startSample: number, endSample: number];
export type Speech = { samples: Float32Array; pause: Pause | null };

export type Models = {
  speak(language: Language, text: string, take: Take): Promise<Speech>;
  listen(language: Language, samples: Float32Array): Promise<string>;
  units(language: Language, text: string): Promise<string[]>;
  stop(): void;
};

/** One Python process on one thread, for one request at a time. */
export function startModels(): Models {
  const python = spawn('python3', [projectPath('tools/sound/voice/models/serve.py')], {
    env: { ...process.env, OMP_NUM_THREADS: '1', PYTHONUTF8: '1' },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const replies = createInterface({ input: python.stdout })[Symbol.asyncIterator]();

  async function ask<Reply>(action: string, args: object): Promise<Reply> {
    python.stdin.write(`${JSON.stringify([action, args])}\n`);
    const reply = await replies.next();
    if (reply.done) throw new Error('Python stopped with the error above. docs/sound.md has its set-up.');
    return JSON.parse(reply.value) as Reply;
  }

  return {
    async speak(language, text, { speed, leadIn }) {
      const voice = packageFile('kokoro-js', `voices/${VOICES[language]}.bin`);
      const request = { language, text, voice, speed, lead_in: leadIn };
      const { samples, pause } = await ask<{ samples: string; pause: Pause | null }>('speak', request);
      return { samples: samplesOf(Buffer.from(samples, 'base64')), pause };
    },
    listen: (language, samples) => ask('listen', { language, samples: bytesOf(samples).toString('base64') }),
    units: (language, text) => ask('units', { language, text }),
    stop: () => python.stdin.end(),
  };
}
