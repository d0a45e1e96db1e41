import { COURSES } from '@/data/courses';
import type { Language } from '@/domain/language';
import { LINE_IDS, type LineId } from '@/domain/lines';
import { lineText } from '@/localization/lineText';

export const VOICES: Record<Language, string> = { en: 'af_heart', ja: 'jf_alpha', zh: 'zf_xiaoxiao' };

/** Words that misaki misreads, respelled so that it says them right. */
const READINGS: Record<Language, Record<string, string>> = {
  en: { '’': "'" },
  ja: { 一直線: 'イッチョクセン', 足踏み: '足ぶみ', W: 'ダブリュー' },
  zh: { 倒向: '导向', 背部: '贝部' },
};

/** Outside English, Kokoro slurs a very short input, so short lines are cut from behind one of these. */
const LEAD_INS: Record<Language, string[]> = {
  en: ['Here we go.'],
  ja: ['それでは始めます。', 'ゆっくり息を吐いて、次の動きに進みましょう。', 'はい。'],
  zh: ['现在开始。', '调整好呼吸，我们来做下一个动作。', '好的。'],
};

const SPEEDS = [1, 0.95, 0.9, 1.05];
const COUNTDOWN: LineId[] = ['three', 'two', 'one'];

/** Lines that are spoken and judged together. One number alone is too short to be recognised. */
export const PASSAGES: LineId[][] = [
  COUNTDOWN,
  ...LINE_IDS.filter((lineId) => !COUNTDOWN.includes(lineId)).map((lineId) => [lineId]),
];

export type Take = { speed: number; leadIn?: string };

/** The ways to say a passage, in the order in which they are tried. */
export function takesOf(passage: LineId[], language: Language): Take[] {
  const isLong = passage.some((lineId) => /^(next|tip|opening|closing)/.test(lineId));
  const leadIns =
    isLong || language === 'en' ? [undefined, LEAD_INS[language][0]] : [...LEAD_INS[language], undefined];
  return SPEEDS.flatMap((speed) => leadIns.map((leadIn) => ({ speed, leadIn }))).slice(0, 8);
}

export function spokenText(lineId: LineId, language: Language): string {
  const text = Object.entries(READINGS[language]).reduce(
    (line, [word, reading]) => line.replaceAll(word, reading),
    lineText(lineId, language),
  );
  return /[.!。！]$/.test(text) ? text : `${text}.`;
}

/** A 10 s rest, less the count and a breath. */
const SENTENCE_MS = 6500;
const OPENING_MS = 1300;

export function longestMs(lineId: LineId): number {
  if (COUNTDOWN.includes(lineId)) return 799;
  if (lineId === 'switchSides') return 1800;
  if (lineId === 'opening') return OPENING_MS;
  const followsOpening = COURSES.some((course) => lineId === `next.${course.moveIds[0]}`);
  return followsOpening ? SENTENCE_MS - OPENING_MS : SENTENCE_MS;
}
