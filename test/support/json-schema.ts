import fc from 'fast-check';

const AWKWARD_TEXTS = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '%_',
    '\\',
    "'; --",
    '"{a,b}"',
    '<b>',
    '../..',
    '\r\nx: y',
    '😀😀',
    'İß',
  ],
  ...['__proto__', 'constructor', 'NaN', '-0', '1e999', '9'.repeat(30), 'a'.repeat(300), ',,,'],
];

const AWKWARD_NUMBERS = [0, -1, 0.5, 1e-7, 2 ** 31, 2 ** 53, 1e21, Number.MAX_VALUE];

const anything = fc.oneof(
  fc.constantFrom(...AWKWARD_TEXTS, 'half a pair \ud83d', ...AWKWARD_NUMBERS),
  fc.jsonValue({ maxDepth: 2 }),
);

const mostly = (arbitrary, other, weight) => fc.oneof({ arbitrary, weight }, other);

function fitting(schema, known) {
  const { type, properties = {}, required = [], minLength, maxLength } = schema;
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) return fc.oneof(...alternatives.map((each) => fitting(each, known)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.format === 'date-time')
    return fc.date({ max: new Date('9999'), min: new Date(0) }).map((date) => date.toJSON());
  if (type === 'string') {
    return fc.oneof(
      ...['grapheme-ascii', 'binary', fc.constantFrom(...'aZ09-_')].map((unit) =>
        fc.string({ unit, minLength, maxLength }),
      ),
    );
  }
  if (type === 'integer') return fc.integer({ min: schema.minimum, max: schema.maximum });
  if (type === 'number') return fc.double({ min: schema.minimum, max: schema.maximum });
  if (type === 'boolean') return fc.boolean();
  if (type === 'array') return fc.array(fitting(schema.items, known), { maxLength: 5 });
  if (type !== 'object') throw new Error(`Cannot make values for ${JSON.stringify(schema)}`);

  const fields = Object.entries(properties).map(([name, field]) => {
    const invented = mostly(fitting(field, known), anything, 3);
    return [name, known[name] ? mostly(fc.constantFrom(...known[name]), invented, 2) : invented];
  });
  return fc.record(Object.fromEntries(fields), { requiredKeys: required });
}

/**
 * Values that fit a JSON Schema or just miss it. `known` gives real values by field name, so that
 * many get past the first lookup.
 */
export const valuesNear = (schema, known) => mostly(fitting(schema, known), anything, 15);
