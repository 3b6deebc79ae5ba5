import { configure } from '@testing-library/react-native';
import { format } from 'node:util';

const START_TIME = Date.parse('2027-01-08T10:00:00+11:00');
const CONSOLE_METHODS = ['error', 'warn'] as const;

// Timers advance only inside `findBy` and `waitFor`, so neither the machine's load nor the time of day matters.
// React's `act` waits on the functions in `doNotFake`.
jest.useFakeTimers({ now: START_TIME, doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate'] });
// In fake time. Long enough for a query's retries.
configure({ asyncUtilTimeout: 5_000 });

const consoleSpies = CONSOLE_METHODS.map((method) => jest.spyOn(console, method).mockImplementation());

/** Returns the errors and warnings logged since the last call. Any that a test leaves unread fail it. */
export function drainConsoleMessages(): string[] {
  const messages = consoleSpies.flatMap((spy) => spy.mock.calls.map((args) => format(...args)));
  consoleSpies.forEach((spy) => spy.mockClear());
  return messages;
}

beforeEach(() => {
  jest.clearAllTimers();
  jest.setSystemTime(START_TIME);
});

afterEach(() => {
  const messages = drainConsoleMessages();
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n\n')}`);
});
