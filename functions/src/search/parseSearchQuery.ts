import { normalizePlate } from '@/domain/api/cars';

/** The stored form of each value that a query could be, or null where it cannot be one. */
export interface SearchTerms {
  plate: string | null;
  reference: string | null;
  email: string;
}

/** Accepts an invoice number too, which is "INV", the reference and an optional revision. */
function parseReference(query: string): string | null {
  const unprefixed = normalizePlate(query)
    .replace(/^#/, '')
    .replace(/^INV(\w{10})\d*$/, '$1');
  // Crockford base 32 decodes O as 0, and I and L as 1.
  const characters = unprefixed.replace(/O/g, '0').replace(/[IL]/g, '1');
  return /^[0-9A-Z]{5,10}$/.test(characters) ? `${characters.slice(0, 5)}-${characters.slice(5)}` : null;
}

/** Also accepts "Name <address>", as mail programs copy it. */
function parseEmail(query: string): string {
  return query.replace(/^.*<(.+)>$/, '$1').toLowerCase();
}

export function parseSearchQuery(query: string): SearchTerms {
  const plate = normalizePlate(query);
  return {
    plate: /^[A-Z0-9]{1,9}$/.test(plate) ? plate : null,
    reference: parseReference(query),
    email: parseEmail(query),
  };
}
