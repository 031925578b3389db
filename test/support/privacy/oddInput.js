import fc from 'fast-check';

const nested = depth => Array.from({ length: depth }).reduce(inner => [inner], []);

const ODD_VALUES = [
  ...[null, undefined, true, [], {}, [null], nested(2000), Array(5000).fill('a')],
  ...[-1, 0.5, 2 ** 31, 2 ** 53, 1e308, '9'.repeat(40)],
  ...['', ' ', 'a\u0000b', '\ud800', 'a\r\nBcc: b@example.test', 'x'.repeat(9000)],
  ...["'; DROP TABLE users; --", '100%_\\', '{{a}} $t(b)', '__proto__', 'constructor'],
  ...['2027-02-30', '0000-01-01', '2027-02-30T25:61:00Z', '9999-12-31T23:59:59Z', '24:01'],
  JSON.parse('{ "__proto__": { "role": "reviewer" }, "toString": 1 }'),
];

const oddValue = fc.oneof(
  { weight: 6, arbitrary: fc.noBias(fc.constantFrom(...ODD_VALUES)) },
  { weight: 1, arbitrary: fc.jsonValue({ stringUnit: 'binary', maxDepth: 3 }) },
);

const pathsIn = value => [
  [],
  ...Object.entries(typeof value === 'object' ? { ...value } : {}).flatMap(([key, inner]) =>
    pathsIn(inner).map(path => [key, ...path]),
  ),
];

const replaced = (value, [key, ...rest], replacement) =>
  key === undefined
    ? replacement
    : Object.assign(Array.isArray(value) ? [] : {}, value, {
        [key]: replaced(value[key], rest, replacement),
      });

const SEED = Number(process.env.SEED ?? 6);
const RUNS_PER_PART = Number(process.env.RUNS_PER_PART ?? 4);

/**
 * Calls `tryOut(spoil)`, where `spoil` makes one part of an input shaped like `valid` odd. With the
 * rest still valid, that part gets past every check but its own. A NUL is tried in every part.
 */
export const forOddInputs = (valid, tryOut) => {
  const paths = pathsIn(valid);
  return fc.assert(
    fc.asyncProperty(fc.noBias(fc.constantFrom(...paths)), oddValue, (path, odd) =>
      tryOut(input => replaced(input, path, odd)),
    ),
    {
      // Inputs of different shapes meet different values.
      seed: SEED + paths.join().length,
      examples: paths.map(path => [path, 'a\u0000b']),
      numRuns: paths.length * RUNS_PER_PART,
      endOnFailure: true,
    },
  );
};
