import escape from 'lodash/escape';
import type { ReceivedMessage } from './mailServer';

const STYLES = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif; }
  body { max-width: 46rem; margin: 2rem auto; padding: 0 1rem; }
  details { border-top: 1px solid GrayText; padding: 0.75rem 0; }
  summary { cursor: pointer; }
  small { display: block; }
  pre { font: inherit; white-space: pre-wrap; overflow-wrap: anywhere; }
  iframe { width: 100%; height: 32rem; margin-top: 0.75rem; border: 0; background: white; }`;

export function renderInboxPage(messages: ReceivedMessage[]): string {
  const items = [...messages].reverse().map((message, index) => renderMessage(message, index === 0));
  return `<!doctype html>
<html lang="en-AU">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Brimful inbox</title>
<style>${STYLES}</style>
<h1>Inbox</h1>
<p>Mail that Brimful sends lands here, newest first. <a href="/">Check for new mail</a></p>
${items.join('\n') || '<p>No mail yet.</p>'}
</html>`;
}

function renderMessage(message: ReceivedMessage, isOpen: boolean): string {
  const receivedTime = new Date(message.receivedAt).toLocaleTimeString('en-AU');
  const body = message.html
    ? `<iframe sandbox title="Message" srcdoc="${escape(message.html)}"></iframe>`
    : `<pre>${escape(message.text)}</pre>`;
  return `<details${isOpen ? ' open' : ''}>
<summary><b>${escape(message.subject)}</b><small>To ${escape(message.to.join(', '))} at ${receivedTime}</small></summary>
${body}
</details>`;
}
