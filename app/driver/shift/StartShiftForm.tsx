import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';

import { FormChipGroup } from '@/components/ui/forms';
import {
  Button,
  ChipGroup,
  ErrorBanner,
  Field,
  Screen,
  Section,
  showToast,
  Text,
} from '@/components/ui/primitives';
import { OPERATIONS } from '@/domain/api';
import type { ShiftSuggestion } from '@/domain/api/dispatch';
import type { ByGrade } from '@/domain/model/fuel';
import { useIsOnline } from '@/hooks/useConnectivity';
import { useForm } from '@/hooks/useForm';
import { useOperationMutation } from '@/hooks/useOperation';

import { useDriverNavigation } from '../routes';
import { LocationSharing } from './LocationSharing';
import { StockFields, toStockValues } from './StockFields';

interface ShiftValues {
  serviceAreaId: string;
  endsAt: number | null;
  litres: ByGrade<string>;
}

interface StartShiftFormProps {
  suggestions: ShiftSuggestion[];
  initialSuggestion: ShiftSuggestion;
}

function toShiftValues({ serviceAreaId, litres }: ShiftSuggestion): ShiftValues {
  return { serviceAreaId, endsAt: null, litres: toStockValues(litres) };
}

export function StartShiftForm({ suggestions, initialSuggestion }: StartShiftFormProps): ReactElement {
  const navigation = useDriverNavigation();
  const isOnline = useIsOnline();
  const startShift = useOperationMutation('startShift', {
    onSuccess: () => {
      showToast('Your shift has started.');
      navigation.popTo('Tabs');
    },
  });
  const form = useForm({
    schema: OPERATIONS.startShift.input,
    initialValues: toShiftValues(initialSuggestion),
    onSubmit: (input) => startShift.mutateAsync(input),
  });

  function findSuggestion(serviceAreaId: string): ShiftSuggestion {
    return suggestions.find((suggestion) => suggestion.serviceAreaId === serviceAreaId) ?? initialSuggestion;
  }

  const { city, endOptions } = findSuggestion(form.values.serviceAreaId);
  const endOption = endOptions.find(({ endsAt }) => endsAt === form.values.endsAt);
  const summary = endOption ? `${city}, until ${endOption.label}` : 'Choose when you finish';

  return (
    <FormikProvider value={form}>
      <Screen
        title="Start your shift"
        footer={
          <>
            <ErrorBanner error={form.submitError} />
            <Button
              label="Start shift"
              detail={isOnline ? summary : 'Needs signal. Your jobs work without it.'}
              size="large"
              isDisabled={!isOnline || !endOption}
              isLoading={form.isSubmitting}
              onPress={form.submit}
            />
          </>
        }
      >
        {suggestions.length > 1 && (
          <Field label="City">
            <ChipGroup
              label="City"
              options={suggestions.map((suggestion) => ({
                value: suggestion.serviceAreaId,
                label: suggestion.city,
              }))}
              value={form.values.serviceAreaId}
              onChange={(serviceAreaId) => void form.setValues(toShiftValues(findSuggestion(serviceAreaId)))}
            />
          </Field>
        )}
        <FormChipGroup
          name="endsAt"
          label="When do you finish?"
          options={endOptions.map(({ endsAt, label }) => ({ value: endsAt, label }))}
        />
        <Section title="Litres on board">
          <Text variant="small" color="muted">
            Suggested from the day’s orders. Change them to what’s really in the truck.
          </Text>
          <StockFields />
        </Section>
        <LocationSharing />
      </Screen>
    </FormikProvider>
  );
}
