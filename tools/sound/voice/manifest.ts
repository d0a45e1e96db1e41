import { createHash } from 'node:crypto';
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';

import type { Language } from '@/domain/language';
import type { LineId } from '@/domain/lines';
import { lineText } from '@/localization/lineText';

import type { Loudness } from '../audio';
import { projectPath } from '../paths';

import { spokenText, type Take, VOICES } from './script';

export type Clip = Loudness & {
  text: string;
  spoken: string;
  voice: string;
  take: Take;
  takesTried: number;
  durationMs: number;
  transcript: string;
  error: number;
  sha256: string;
};

export type Manifest = Record<Language, Partial<Record<LineId, Clip>>>;

const MANIFEST_PATH = projectPath('assets/voice/manifest.json');

export function clipFile(language: Language, lineId: LineId): string {
  return `${language}/${lineId.replace('.', '_')}.m4a`;
}

export function clipPath(language: Language, lineId: LineId): string {
  return projectPath('assets/voice', clipFile(language, lineId));
}

export function sha256(file: string): string {
  return createHash('sha256').update(readFileSync(file)).digest('hex');
}

export function readManifest(): Manifest {
  if (!existsSync(MANIFEST_PATH)) return { en: {}, ja: {}, zh: {} };
  return JSON.parse(readFileSync(MANIFEST_PATH, 'utf8')) as Manifest;
}

export function writeManifest(manifest: Manifest): void {
  // Renamed into place, so that stopping a long run cannot leave half a file.
  writeFileSync(`${MANIFEST_PATH}.tmp`, `${JSON.stringify(manifest, null, 2)}\n`);
  renameSync(`${MANIFEST_PATH}.tmp`, MANIFEST_PATH);
}

/** The line's clip, if it says today's text in today's voice and its file is the one that was checked. */
export function currentClip(manifest: Manifest, language: Language, lineId: LineId): Clip | undefined {
  const clip = manifest[language][lineId];
  const file = clipPath(language, lineId);
  const isCurrent =
    clip?.text === lineText(lineId, language) &&
    clip.spoken === spokenText(lineId, language) &&
    clip.voice === VOICES[language] &&
    existsSync(file) &&
    clip.sha256 === sha256(file);
  return isCurrent ? clip : undefined;
}
