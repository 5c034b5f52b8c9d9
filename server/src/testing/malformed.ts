import fc from 'fast-check';

const ODD_TEXTS = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    'ab\udfff',
    '\u202e',
    'a\r\nb',
    '\u001f',
  ],
  ...['%', '_', '\\', "'", '"', '..', '__proto__', 'constructor', 'null'],
  ...['ﷺ'.repeat(12), '👨‍👩‍👧‍👦'.repeat(12), 'a'.repeat(90), 'あ'.repeat(20_000)],
  ...['-1', '0', '1.5', '1e400', 'NaN', '2147483648', '9'.repeat(30)],
  ...['0000-01-01', '1900-01-01', '2027-02-30', '2999-12-31', '9999-12-31'],
  ...['0000-00', '2027-13', '2999-12'],
  ...[
    '0000-01-01T00:00:00+23:59',
    '9999-12-31T23:59:59-23:59',
    '2027-01-13T24:60',
  ],
];
const ODD_NUMBERS = [
  -1,
  0,
  0.5,
  5e-324,
  2 ** 31,
  2 ** 53 - 1,
  2 ** 63,
  1e308,
  -1e308,
];

/** `undefined` leaves the field out. */
const oddValue = fc.oneof(
  {weight: 5, arbitrary: fc.constantFrom(...ODD_TEXTS)},
  {weight: 2, arbitrary: fc.constantFrom(...ODD_NUMBERS)},
  fc.constantFrom(undefined, null, true, [], {}, ['a', 'b']),
  fc.string({unit: 'binary'}),
  fc.jsonValue({maxDepth: 2}),
);

/** `valid` with one of its values, at any depth, replaced. */
export function withOneFault(valid) {
  return fc.oneof(
    ...Object.entries(valid).map(([key, value]) => {
      const hasParts = value && typeof value === 'object';
      return (
        hasParts ? fc.oneof(oddValue, withOneFault(value)) : oddValue
      ).map(fault =>
        Object.assign(Array.isArray(valid) ? [] : {}, valid, {[key]: fault}),
      );
    }),
  );
}

/** Faults below the level of fields: in the encoding, headers and address. */
export const brokenEnvelope = fc.record(
  {
    payload: fc.oneof(
      fc.constantFrom(
        '{',
        'null',
        '[]',
        '1e999',
        '{"__proto__":{}}',
        '{"steps":1e999}',
        '['.repeat(50_000) + ']'.repeat(50_000),
      ),
      fc.uint8Array().map(bytes => Buffer.from(bytes)),
    ),
    headers: fc.dictionary(
      fc.constantFrom(
        'accept-language',
        'authorization',
        'content-length',
        'content-type',
        'cookie',
        'if-none-match',
        'origin',
      ),
      fc.oneof(
        fc.constantFrom('text/plain', '%', ';;q=', 'Bearer %00'),
        fc.string(),
      ),
      {maxKeys: 1},
    ),
    urlEnding: fc.constantFrom(
      '%',
      '%00',
      '%ff',
      '/',
      '&q=1&q=2',
      'a'.repeat(200),
    ),
  },
  {requiredKeys: []},
);
