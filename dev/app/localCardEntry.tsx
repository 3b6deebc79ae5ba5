import { randomUUID } from 'expo-crypto';
import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import * as yup from 'yup';

import { FormTextField } from '@/components/ui/forms';
import { Button, Chip, Row, Section, Sheet } from '@/components/ui/primitives';
import { createCardToken, TEST_CARDS } from '@/dev/testCards';
import { Refusal } from '@/domain/refusal';
import { requiredText } from '@/domain/schemas/fields';
import { useForm } from '@/hooks/useForm';
import type { CardEntry } from '@/lib/services/providers';

import { presentSheet } from './sheetHost';

const EXPIRY_PATTERN = /^(0?[1-9]|1[0-2])\s*[/-]?\s*(?:20)?(\d{2})$/;

const schema = yup.object({
  number: requiredText('Enter a card number.'),
  expiry: requiredText('Enter the expiry date.'),
});

function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

function tokenizeCard({ number, expiry }: yup.InferType<typeof schema>): string {
  const card = TEST_CARDS.find((testCard) => extractDigits(testCard.number) === extractDigits(number));
  if (!card) throw new Refusal('invalidInput', 'Use one of the test cards below.', 'number');

  const [, month, year] = EXPIRY_PATTERN.exec(expiry) ?? [];
  if (!month || !year) throw new Refusal('invalidInput', 'Enter the expiry as MM/YY.', 'expiry');
  const expiryMonth = Number(month);
  const expiryYear = 2000 + Number(year);
  if (new Date(expiryYear, expiryMonth) <= new Date())
    throw new Refusal('invalidInput', 'That card has expired.', 'expiry');

  return createCardToken({ card, expiryMonth, expiryYear }, randomUUID());
}

function CardSheet({ onClose }: { onClose: (token: string | null) => void }): ReactElement {
  const form = useForm({
    schema,
    initialValues: { number: '', expiry: '12/40' },
    onSubmit: async (input) => onClose(tokenizeCard(input)),
  });

  return (
    <Sheet isOpen title="Add a test card" onClose={() => onClose(null)}>
      <FormikProvider value={form}>
        <FormTextField name="number" label="Card number" inputMode="numeric" />
        <FormTextField name="expiry" label="Expiry" placeholder="MM/YY" inputMode="numeric" />
      </FormikProvider>
      <Button label="Save card" onPress={form.submit} />
      <Section title="Test cards">
        <Row gap="sm" wrap>
          {TEST_CARDS.map(({ number, description }) => (
            <Chip
              key={number}
              label={description}
              onPress={() => void form.setFieldValue('number', number)}
            />
          ))}
        </Row>
      </Section>
    </Sheet>
  );
}

export const localCardEntry: CardEntry = {
  collectCardToken: () => presentSheet((close) => <CardSheet onClose={close} />),
};
