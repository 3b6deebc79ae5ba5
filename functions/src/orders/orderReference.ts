import { createHash } from 'node:crypto';

const CROCKFORD_BASE32 = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** 50 bits of the order id's hash, so that references and invoice numbers need no shared counter. */
export function createOrderReference(orderId: string): string {
  const hashBytes = createHash('sha256').update(orderId).digest().subarray(0, 10);
  const characters = Array.from(hashBytes, (byte) => CROCKFORD_BASE32.charAt(byte % 32)).join('');
  return `${characters.slice(0, 5)}-${characters.slice(5)}`;
}
