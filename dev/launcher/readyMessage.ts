import { TEST_CARDS } from '../testCards';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins';
import { getLocalUrl, type Ports } from './ports';

export function formatReadyMessage(ports: Ports, lanAddress: string | undefined): string {
  return [
    '',
    `Brimful is ready at http://localhost:${ports.app}`,
    ...(lanAddress ? [`On a phone on this network, open exp://${lanAddress}:${ports.app} in Expo Go`] : []),
    `Emails and sign-in codes arrive at ${getLocalUrl(ports.inbox)}`,
    '',
    `Test logins, one per browser tab (password: ${TEST_PASSWORD})`,
    ...Object.values(TEST_LOGINS).map(({ email, name, role }) => `  ${email.padEnd(23)}${name}, ${role}`),
    '',
    'Test cards (any future expiry and any CVC)',
    ...TEST_CARDS.map(({ number, description }) => `  ${number.padEnd(23)}${description}`),
    '',
    'Press Ctrl-C to stop. The sample data is new at each start.',
  ].join('\n');
}
