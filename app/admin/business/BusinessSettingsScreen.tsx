import type { ReactElement } from 'react';

import { AuditedFormScreen } from '@/components/ui/admin/AuditedFormScreen';
import { FormTextField } from '@/components/ui/forms';
import { QueryScreen, Section, showToast } from '@/components/ui/primitives';
import { OPERATIONS } from '@/domain/api';
import { DEFAULT_BUSINESS_SETTINGS, type BusinessSettings } from '@/domain/model/admin';
import { BUSINESS_SETTINGS_ID } from '@/domain/model/collections';
import { useForm } from '@/hooks/useForm';
import { useLiveDocument } from '@/hooks/useLiveQuery';
import { useOperationMutation } from '@/hooks/useOperation';
import { APP_VERSION } from '@/lib/appInfo';

import { useAdminNavigation } from '../routes';

const TITLE = 'Business details';

function BusinessSettingsForm({ settings }: { settings: BusinessSettings | null }): ReactElement {
  const navigation = useAdminNavigation();
  const save = useOperationMutation('saveBusinessSettings');
  const form = useForm({
    schema: OPERATIONS.saveBusinessSettings.input,
    initialValues: {
      ...DEFAULT_BUSINESS_SETTINGS,
      ...settings,
      callerAppVersion: APP_VERSION,
      reason: settings ? '' : 'First setup',
    },
    onSubmit: async (input) => {
      await save.mutateAsync(input);
      showToast('Business details saved');
      navigation.goBack();
    },
  });

  return (
    <AuditedFormScreen
      title={TITLE}
      form={form}
      submitLabel="Save details"
      reasonSuggestions={['Details changed', 'Fixing a mistake', 'New app release']}
    >
      <Section title="On new invoices">
        <FormTextField name="sellerName" label="Seller" autoCapitalize="words" />
        <FormTextField name="sellerAbn" label="ABN" inputMode="numeric" />
      </Section>
      <Section title="Shown to customers">
        <FormTextField
          name="supportEmail"
          label="Support email"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormTextField name="supportPhone" label="Support phone (optional)" inputMode="tel" />
        <FormTextField
          name="partnerBrand"
          label="Fuel brand"
          hint="The partner whose fuel you deliver."
          autoCapitalize="words"
        />
      </Section>
      <Section title="App">
        <FormTextField
          name="minimumAppVersion"
          label="Minimum app version"
          hint={`Older apps must update before they work. Yours is ${APP_VERSION}.`}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
        />
      </Section>
    </AuditedFormScreen>
  );
}

export function BusinessSettingsScreen(): ReactElement {
  const settingsQuery = useLiveDocument('settings', BUSINESS_SETTINGS_ID);
  if (settingsQuery.data !== undefined) return <BusinessSettingsForm settings={settingsQuery.data} />;
  return <QueryScreen title={TITLE} query={settingsQuery} />;
}
