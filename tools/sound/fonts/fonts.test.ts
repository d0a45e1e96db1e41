import { openSync } from 'fontkit';
import { describe, expect, it } from 'vitest';

import { LANGUAGES } from '@/domain/language';

import { requiredCharacters } from './characters';
import { FAMILIES, fontPath, WEIGHTS } from './families';

describe.each(LANGUAGES)('the %s fonts', (language) => {
  describe.each(WEIGHTS)('$style', ({ style, weight }) => {
    const font = openSync(fontPath(language, style));
    const missing = (characters) =>
      characters.filter((one) => !font.hasGlyphForCodePoint(one.codePointAt(0)));

    it('draws every string of its language', async () => {
      const lacking = missing(await requiredCharacters(language)).join('');
      expect(lacking, 'Run `npm run fonts --prefix tools/sound`').toBe('');
    });

    it('draws store prices', () => {
      expect(missing([...'0123456789.,\u00a0$€£¥₩'])).toEqual([]);
    });

    it('has the same name on iOS, which reads it from the font, and Android, which takes the file name', () => {
      expect(font.postscriptName).toBe(`${FAMILIES[language].name}-${style}`);
      expect(font['OS/2'].usWeightClass).toBe(weight);
    });

    it('sets digits at one width, so that a countdown stands still', () => {
      const widths = [...'0123456789'].map((digit) => font.layout(digit, ['tnum']).advanceWidth);
      expect(new Set(widths).size).toBe(1);
    });
  });
});
