import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { type Language, LANGUAGES } from '@/domain/language';
import { LINE_IDS, type LineId } from '@/domain/lines';

import { clipPath, currentClip, readManifest, writeManifest } from './manifest';
import { type Models, startModels } from './models';
import { publish } from './publish';
import { record, type Recording } from './record';
import { longestMs, PASSAGES, takesOf } from './script';

const PROCESSES = 2;
const GOOD_ENOUGH = 0.1;

type Job = { language: Language; passage: LineId[]; takesTried: number };

const manifest = readManifest();

/** The transcription error, plus a full miss for running over time. */
function fault(lines: { lineId: LineId; clip?: Recording['clip'] }[]): number {
  const faults = lines.map(({ lineId, clip }) =>
    clip ? clip.error + Number(clip.durationMs > longestMs(lineId)) : Infinity,
  );
  return Math.max(...faults);
}

function currentFault(language: Language, passage: LineId[]): number {
  return fault(passage.map((lineId) => ({ lineId, clip: currentClip(manifest, language, lineId) })));
}

/** A passage goes to the back of the queue after each take, so every line has a clip before any has a retake. */
async function workThrough(queue: Job[], models: Models, folder: string): Promise<void> {
  for (let job = queue.shift(); job; job = queue.shift()) {
    const { language, passage } = job;
    const take = takesOf(passage, language)[job.takesTried];
    const faultSoFar = currentFault(language, passage);
    if (!take || faultSoFar <= GOOD_ENOUGH) continue;

    const recordings = await record(models, { language, passage, take }, folder);
    const takesTried = job.takesTried + 1;
    for (const { lineId, file, clip } of fault(recordings) < faultSoFar ? recordings : []) {
      cpSync(file, clipPath(language, lineId));
      manifest[language][lineId] = { ...clip, takesTried };
      console.log(`${language} ${lineId}, take ${takesTried}: ${percent(clip.error)} ${clip.transcript}`);
    }
    for (const lineId of passage) {
      const clip = currentClip(manifest, language, lineId);
      if (clip) clip.takesTried = takesTried;
    }
    writeManifest(manifest);
    queue.push({ ...job, takesTried });
  }
}

function percent(share: number): string {
  return `${Number((share * 100).toPrecision(2))}%`;
}

function report(language: Language): void {
  const clips = LINE_IDS.flatMap((lineId) => currentClip(manifest, language, lineId) ?? []);
  const errors = clips.map((clip) => clip.error);
  const mean = errors.reduce((sum, error) => sum + error, 0) / errors.length;
  const exact = errors.filter((error) => error === 0).length;
  const retaken = clips.filter((clip) => clip.takesTried > 1).length;
  console.log(`${language}: ${clips.length} clips, ${exact} exact, ${retaken} retaken`);
  console.log(`  mean error ${percent(mean)}, worst ${percent(Math.max(...errors))}`);
  for (const lineId of LINE_IDS.filter((id) => currentFault(language, [id]) > GOOD_ENOUGH)) {
    const clip = currentClip(manifest, language, lineId);
    const finding =
      clip && `${percent(clip.error)}, ${clip.durationMs} ms, "${clip.text}" heard as "${clip.transcript}"`;
    console.log(`  look at ${lineId}: ${finding ?? 'no take could be cut'}`);
  }
}

async function makeVoice(): Promise<void> {
  const queue = PASSAGES.flatMap((passage) =>
    LANGUAGES.map((language) => {
      const tried = passage.map((lineId) => currentClip(manifest, language, lineId)?.takesTried ?? 0);
      return { language, passage, takesTried: Math.min(...tried) };
    }),
  ).sort((a, b) => a.takesTried - b.takesTried);

  const folder = mkdtempSync(join(tmpdir(), 'onemat-voice-'));
  const pool = Array.from({ length: PROCESSES }, startModels);
  try {
    await Promise.all(pool.map((models) => workThrough(queue, models, folder)));
  } finally {
    pool.forEach((models) => models.stop());
    rmSync(folder, { recursive: true });
  }
  publish(manifest);
  LANGUAGES.forEach(report);
}

void makeVoice();
