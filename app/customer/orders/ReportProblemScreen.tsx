import type { ReactElement } from 'react';

import { FormScreen, FormTextField } from '@/components/ui/forms';
import { Banner, showToast } from '@/components/ui/primitives';
import { orderOperations } from '@/domain/api/orders';
import { LIMITS } from '@/domain/limits';
import { useForm } from '@/hooks/useForm';
import { useOperationMutation } from '@/hooks/useOperation';

import type { CustomerScreenProps } from '../routes';

export function ReportProblemScreen({
  route,
  navigation,
}: CustomerScreenProps<'ReportProblem'>): ReactElement {
  const { orderId } = route.params;
  const reportProblem = useOperationMutation('reportProblem');
  const form = useForm({
    schema: orderOperations.reportProblem.input,
    initialValues: { orderId, description: '' },
    onSubmit: async (report) => {
      await reportProblem.mutateAsync(report);
      showToast('Report sent');
      navigation.popTo('OrderDetail', { orderId });
    },
  });
  return (
    <FormScreen title="Report a problem" form={form} submitLabel="Send report">
      <FormTextField
        name="description"
        label="What went wrong?"
        hint="Our reply will show on the order."
        characterLimit={LIMITS.notesLength}
        multiline
      />
      <Banner
        tone="warning"
        title="Wrong fuel, or a fuel smell?"
        message="Don’t start the car. In an emergency, call 000."
      />
    </FormScreen>
  );
}
