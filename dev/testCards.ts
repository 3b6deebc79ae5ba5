export type CardBehaviour =
  | 'approves'
  | 'declines'
  | 'needsAuthentication'
  | 'declinesAfterHold'
  | 'declinesExtraCharge'
  | 'declinesRefund'
  | 'timesOut';

export interface TestCard {
  number: string;
  brand: string;
  behaviour: CardBehaviour;
  description: string;
}

export const TEST_CARDS: TestCard[] = [
  { number: '4242 4242 4242 4242', brand: 'Visa', behaviour: 'approves', description: 'Approves everything' },
  { number: '4000 0000 0000 0002', brand: 'Visa', behaviour: 'declines', description: 'Declines the hold' },
  {
    number: '4000 0027 6000 3184',
    brand: 'Visa',
    behaviour: 'needsAuthentication',
    description: 'The bank asks to verify it again',
  },
  {
    number: '4000 0000 0000 0341',
    brand: 'Visa',
    behaviour: 'declinesAfterHold',
    description: 'Holds, then fails at capture',
  },
  {
    number: '4000 0000 0000 9995',
    brand: 'Visa',
    behaviour: 'declinesExtraCharge',
    description: 'Declines anything above the hold',
  },
  {
    number: '4000 0000 0000 5126',
    brand: 'Visa',
    behaviour: 'declinesRefund',
    description: 'Declines refunds',
  },
  {
    number: '5555 5555 5555 4444',
    brand: 'Mastercard',
    behaviour: 'timesOut',
    description: 'Times out after succeeding',
  },
];

interface CardTokenContent {
  card: TestCard;
  expiryMonth: number;
  expiryYear: number;
}

/** As at a real processor, the token holds no card number. `nonce` makes each card entry's token unique. */
export function createCardToken({ card, expiryMonth, expiryYear }: CardTokenContent, nonce: string): string {
  return ['tok', card.behaviour, expiryMonth, expiryYear, nonce].join('_');
}

export function parseCardToken(token: string): CardTokenContent | null {
  const [, behaviour, expiryMonth, expiryYear] = /^tok_([a-zA-Z]+)_(\d{1,2})_(\d{4})_/.exec(token) ?? [];
  const card = TEST_CARDS.find((testCard) => testCard.behaviour === behaviour);
  return card ? { card, expiryMonth: Number(expiryMonth), expiryYear: Number(expiryYear) } : null;
}
