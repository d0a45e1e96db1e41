import { decode, encode, type Loudness, rmsDb } from '../audio';
import { projectPath } from '../paths';

import { calm } from './pieces/calm';
import { steady } from './pieces/steady';
import { upbeat } from './pieces/upbeat';
import { MUSIC_FORMAT, renderLoop } from './render';

const TARGET_LUFS = -20;

async function makeMusic(): Promise<void> {
  for (const [name, piece] of Object.entries({ calm, steady, upbeat })) {
    const file = projectPath('assets/music', `${name}.m4a`);
    const loop = renderLoop(piece);
    const write = async (gainDb: number): Promise<Loudness> => {
      await encode(loop, MUSIC_FORMAT, { file, filters: [`volume=${gainDb}dB`], kbps: 96 });
      return (await decode(file, MUSIC_FORMAT)).loudness;
    };
    const roughGainDb = TARGET_LUFS - rmsDb(loop);
    const rough = await write(roughGainDb);
    const { lufs, truePeakDb } = await write(roughGainDb + TARGET_LUFS - rough.lufs);
    console.log(`${name}: ${lufs} LUFS, peak ${truePeakDb} dBTP`);
  }
}

void makeMusic();
