/**
 * Units changed, added or lost, as a share of those expected.
 * A compound sounds the same as one word or two ("clam shell"), so either spelling is right.
 */
export function errorRate(expected: string[], heard: string[]): number {
  const edits: number[][] = [];
  const at = (i: number, j: number): number => edits[i]?.[j] ?? Infinity;
  const match = (i: number, j: number, ofExpected: number, ofHeard: number): number =>
    expected.slice(i - ofExpected, i).join('') === heard.slice(j - ofHeard, j).join('')
      ? at(i - ofExpected, j - ofHeard)
      : Infinity;

  for (let i = 0; i <= expected.length; i++) {
    const row = [i];
    edits.push(row);
    for (let j = 1; j <= heard.length; j++) {
      const edit = 1 + Math.min(at(i - 1, j), at(i, j - 1), at(i - 1, j - 1));
      row.push(Math.min(edit, match(i, j, 1, 1), match(i, j, 2, 1), match(i, j, 1, 2)));
    }
  }
  return at(expected.length, heard.length) / expected.length;
}
