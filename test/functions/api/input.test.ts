import fc from 'fast-check';

import { Refusal } from '@/domain/refusal';

import { setUpExampleData } from './exampleData';
import { EXAMPLES } from './examples';
import {
  isIdPath,
  listInvalidInputArbitraries,
  listNodes,
  replaceNode,
  SPECIAL_TEXTS,
} from './inputArbitraries';

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 10, endOnFailure: true };
/** A sentence for the user, unlike the validation library's default messages. */
const SENTENCE_PATTERN = /^[A-Z][^`]{5,150}\.$/;

const { data, restoreExampleData, expectNothingChanged } = setUpExampleData();

describe.each(EXAMPLES)('$operation', ({ operation, buildInput, getCaller }) => {
  function sendInput(input) {
    return data.backend.call(getCaller(data), operation, input);
  }

  function expectInvalidInput(input) {
    return expect(sendInput(input)).rejects.toMatchObject({
      code: 'invalidInput',
      message: expect.stringMatching(SENTENCE_PATTERN),
    });
  }

  test('refuses wrong types, NaN, huge text, ids with "/" and extra fields, and changes nothing', async () => {
    const invalidInputs = fc.tuple(...listInvalidInputArbitraries(buildInput(data)));
    const property = fc.asyncProperty(invalidInputs, async (inputs) => {
      await Promise.all(inputs.map(expectInvalidInput));
    });
    await fc.assert(property, PROPERTY_OPTIONS);
    await expectNothingChanged();
  });

  describe('with well-formed input', () => {
    afterEach(restoreExampleData);

    test('succeeds with the example', async () => {
      await expect(sendInput(buildInput(data)).then(() => 'succeeded')).resolves.toBe('succeeded');
    });

    test('accepts or refuses unknown ids and special text, and never fails', async () => {
      const validInput = buildInput(data);
      const textNodes = listNodes(validInput).filter(({ value }) => typeof value === 'string');
      const failures = [];
      for (const { path } of textNodes) {
        for (const text of isIdPath(path) ? ['constructor'] : SPECIAL_TEXTS) {
          await sendInput(replaceNode(validInput, path, text)).catch((error) => {
            if (!(error instanceof Refusal)) failures.push({ path, text, error });
          });
        }
      }
      expect(failures).toEqual([]);
    });
  });
});
