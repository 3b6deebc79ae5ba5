import fc from 'fast-check';
import cloneDeep from 'lodash/cloneDeep';
import omit from 'lodash/omit';
import set from 'lodash/set';

const HUGE_TEXT = 'x'.repeat(1_000_000);

const VALUES_BY_TYPE = {
  // Not numerals or blanks, which a number field accepts as typed text.
  string: fc.constantFrom('text', 'true', '[]', '{}', '1e3', '0x10'),
  number: fc.integer(),
  boolean: fc.boolean(),
  array: fc.array(fc.jsonValue({ maxDepth: 1 }), { maxLength: 2 }),
  object: fc.dictionary(fc.constantFrom('key', 'toString', 'constructor', 'length'), fc.integer(), {
    noNullPrototype: true,
  }),
};

/** Text that is special to Firestore, JavaScript objects, regular expressions or UTF-8. */
export const SPECIAL_TEXTS = ['__proto__', '../a/b (*\u0000\ud800'];

/** Every value in `value`, itself included, with its path. */
export function listNodes(value, path = []) {
  const children = typeof value === 'object' ? Object.entries(value) : [];
  return [{ path, value }, ...children.flatMap(([key, child]) => listNodes(child, [...path, key]))];
}

export function replaceNode(input, path, replacement) {
  return path.length === 0 ? replacement : set(cloneDeep(input), path, replacement);
}

export function isIdPath(path) {
  return /Id$|Ids\.\d+$/.test(path.join('.'));
}

function buildInvalidValueArbitrary({ path, value }) {
  const type = Array.isArray(value) ? 'array' : typeof value;
  const arbitraries = [
    ...Object.values(omit(VALUES_BY_TYPE, type)),
    fc.constantFrom(NaN, Infinity, -Infinity),
    fc.constant(HUGE_TEXT),
  ];
  if (isIdPath(path))
    arbitraries.push(fc.constantFrom(`${value}/a`, `${value}/a/b`, `../${value}`, '__id__', ''));
  if (type === 'object') {
    const extraFields = fc.constantFrom('extra', 'feeCredits', 'constructor', '__proto__');
    arbitraries.push(extraFields.map((field) => ({ ...value, [field]: 1 })));
  }
  return fc.oneof(...arbitraries);
}

/** One arbitrary per node of `validInput`, each of which makes only that node invalid. */
export function listInvalidInputArbitraries(validInput) {
  return listNodes(validInput).map((node) =>
    buildInvalidValueArbitrary(node).map((replacement) => replaceNode(validInput, node.path, replacement)),
  );
}
