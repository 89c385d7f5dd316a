// Arbitraries that corrupt valid input, for fuzzing parsers and decoders.
import fc from 'fast-check';

function mutateSequence(items, insertionArbitrary) {
  const editArbitrary = fc.tuple(fc.noBias(fc.nat(items.length)), fc.nat(3), insertionArbitrary);
  return fc
    .array(editArbitrary, { minLength: 1, maxLength: 4 })
    .map((edits) =>
      edits.reduce(
        (mutated, [index, deleteCount, insertion]) =>
          mutated.toSpliced(index, deleteCount, ...insertion),
        [...items],
      ),
    );
}

/** Deletes a few characters of `text` and inserts some of `fragments`. */
export function mutateText(text, fragments) {
  return mutateSequence(text, fc.constantFrom('', ...fragments)).map((letters) => letters.join(''));
}

export function mutateBytes(bytes) {
  return mutateSequence(bytes, fc.uint8Array({ maxLength: 5 })).map((values) =>
    Uint8Array.from(values),
  );
}
