import * as fc from 'fast-check';

const NESTING_DEPTH = 1000;

const wrongType = fc.oneof(
  fc.constantFrom<unknown>(undefined, null, true, 0, '', [], {}, { toString: 1 }),
  fc.constant<unknown>(JSON.parse('['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH))),
  fc.jsonValue(),
);

const extremeNumber = fc.constantFrom(-1, 0, 0.5, 1e-320, 2 ** 31 - 1, 2 ** 31, 2 ** 53, Number.MAX_VALUE);

const unknownId = fc.oneof(fc.uuid(), fc.constant('00000000-0000-0000-0000-000000000000'));

const extremeDate = fc.constantFrom('2027-02-30', '2027-13-01', '0000-01-01', '1900-01-01', '2199-12-31', '9999-12-31');

const extremeInstant = fc
  .tuple(extremeDate, fc.constantFrom('T00:00:00+23:59', 'T23:59:59.999999999-23:59', 'T24:00:00Z', 'T23:59:60Z'))
  .map((parts) => parts.join(''));

const specialText = fc.oneof(
  fc.constantFrom('\0', '\ud800'),
  fc.constantFrom('\r\n', '%', '\\', "';--", '$1', '{,}', '(', '\u202e', '👩‍👩‍👧', 'x'.repeat(3000)),
  fc.string({ unit: 'binary' }),
);

function corruptBytes(bytes: Buffer): fc.Arbitrary<Buffer> {
  const insertion = fc.oneof(
    fc.uint8Array(),
    specialText.map((text) => Buffer.from(text)),
  );
  return fc
    .tuple(fc.nat(bytes.length), insertion, fc.boolean())
    .map(([index, insertedBytes, isTruncated]) =>
      Buffer.concat([bytes.subarray(0, index), insertedBytes, bytes.subarray(isTruncated ? bytes.length : index)]),
    );
}

function generateSimilarValue(validValue: unknown): fc.Arbitrary<unknown> {
  if (Buffer.isBuffer(validValue)) {
    return corruptBytes(validValue);
  }
  if (typeof validValue === 'number') {
    return extremeNumber;
  }
  if (typeof validValue !== 'string') {
    return wrongType;
  }
  if (/^\d{4}-\d\d-\d\d/.test(validValue)) {
    return validValue.includes('T') ? extremeInstant : extremeDate;
  }
  const extendedText = specialText.map((text) => validValue + text);
  return fc.oneof(extendedText, /^[\da-f-]{36}$/.test(validValue) ? unknownId : specialText);
}

/** Mostly keeps the type of `validValue`, because only such values pass validation and reach a service. */
export function generateMalformedValue(validValue: unknown): fc.Arbitrary<unknown> {
  return fc.oneof({ arbitrary: generateSimilarValue(validValue), weight: 3 }, wrongType);
}
