import lengths from '@/assets/voice/lengths.json';
import type { LineLengths } from '@/domain/cues';
import type { Language } from '@/domain/language';

/** The type makes a line without a clip a compile error. */
export const LINE_LENGTHS: Record<Language, LineLengths> = lengths;
