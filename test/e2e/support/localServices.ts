import { expect } from '@playwright/test';
import type { FeedReply } from '@/dev/launcher/feedServer';
import type { ReceivedMessage } from '@/dev/launcher/mailServer';
import { getLocalUrl, getPorts } from '@/dev/launcher/ports';

const ports = getPorts('test');
const MESSAGES_URL = `${getLocalUrl(ports.inbox)}/messages`;
const FEED_URL = getLocalUrl(ports.feed);

async function sendRequest(url: string, options?: RequestInit) {
  const response = await fetch(url, options);
  if (!response.ok) throw new Error(`${url} returned ${response.status}: ${await response.text()}`);
  return response;
}

/** Empties the inbox and restores the feed's default reply. */
export async function resetLocalServices() {
  await Promise.all([MESSAGES_URL, FEED_URL].map((url) => sendRequest(url, { method: 'DELETE' })));
}

/** Returns the mail that `recipient` has received, oldest first. */
export async function listMail(recipient: string) {
  const messages: ReceivedMessage[] = await (await sendRequest(MESSAGES_URL)).json();
  return messages.filter((message) => message.to.includes(recipient));
}

/** Waits until `recipient` has a message whose subject matches `subjectPattern`, and returns the newest. */
export async function waitForMail(recipient: string, subjectPattern = /./) {
  const findMessage = async () =>
    (await listMail(recipient)).findLast((message) => subjectPattern.test(message.subject));
  await expect
    .poll(findMessage, { message: `mail to ${recipient} matching ${subjectPattern}` })
    .toBeDefined();
  return (await findMessage())!;
}

export async function setFeedReply(reply: FeedReply) {
  await sendRequest(FEED_URL, { method: 'PUT', body: JSON.stringify(reply) });
}
