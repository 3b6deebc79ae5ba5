import { createHash } from 'node:crypto';

/** SHA-256 as hexadecimal, which is safe as a document id whatever `text` holds. */
export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}
