const MIN_SIZE = 12;

/** Roughly, in font sizes: a Japanese or Chinese character is square, and a Latin one a little over half that. */
function widthOf(text: string): number {
  return [...text].reduce((sum, character) => sum + (character > '\u2fff' ? 1 : 0.54), 0);
}

/** The largest size, up to `size`, at which `text` takes one line of `width`. */
export function sizeToFit(text: string, width: number, size: number): number {
  return Math.max(MIN_SIZE, Math.min(size, Math.floor(width / widthOf(text))));
}
