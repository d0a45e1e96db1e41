import fc from 'fast-check';

/** A text cut off, with a stretch missing, or with a stretch overwritten. */
export function damaged(text: string): fc.Arbitrary<string> {
  const place = fc.noBias(fc.nat(text.length - 1));
  return fc.oneof(
    place.map((end) => text.slice(0, end)),
    fc
      .tuple(place, fc.nat(40), fc.string({ unit: 'binary', maxLength: 8 }))
      .map(([start, length, noise]) => text.slice(0, start) + noise + text.slice(start + length)),
  );
}

/** JSON text with one of its values, at any depth, replaced by any other. */
export function withOddValue(text: string): fc.Arbitrary<string> {
  const values = [...text.matchAll(/(?<=:)("[^"]*"|[\d.]+|null|true|false)/g)];
  const odd = fc.oneof(fc.json({ maxDepth: 1 }), fc.constantFrom('-1', '0.5', '1e999', '9007199254740991'));
  return fc
    .tuple(fc.noBias(fc.constantFrom(...values)), odd)
    .map(
      ([{ index, 0: value }, replacement]) =>
        text.slice(0, index) + replacement + text.slice(index + value.length),
    );
}
