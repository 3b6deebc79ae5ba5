import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';

import { EmailField } from '@/components/ui/auth/credentialFields';
import { FormScreen, FormTextField } from '@/components/ui/forms';
import { Text } from '@/components/ui/primitives';
import { OPERATIONS } from '@/domain/api';
import { useForm } from '@/hooks/useForm';
import { useProfile } from '@/hooks/useProfile';
import { useServices } from '@/hooks/useServices';

import type { CustomerAccountStackParamList } from '../routes';

import { AddressFields } from './AddressFields';

export function RegisterWorkplaceScreen({
  navigation,
}: NativeStackScreenProps<CustomerAccountStackParamList, 'RegisterWorkplace'>): ReactElement {
  const { call } = useServices().backend;
  const profile = useProfile();
  const [companyId] = useState(randomUUID);
  const form = useForm({
    schema: OPERATIONS.registerWorkplace.input,
    initialValues: {
      companyId,
      name: '',
      carParkAddress: '',
      lat: null,
      lng: null,
      contactName: profile.name,
      workEmail: '',
      estUsers: '',
    },
    onSubmit: async (input) => {
      await call('registerWorkplace', input);
      navigation.popTo('Workplaces');
    },
  });

  return (
    <FormScreen title="Register workplace" form={form} submitLabel="Submit">
      <Text color="muted">Once we approve your car park, everyone who works there can order.</Text>
      <FormTextField name="name" label="Company name" autoCapitalize="words" autoComplete="organization" />
      <AddressFields />
      <FormTextField name="contactName" label="Contact name" autoCapitalize="words" autoComplete="name" />
      <EmailField name="workEmail" label="Work email" />
      <FormTextField name="estUsers" label="Estimated number of users" inputMode="numeric" />
    </FormScreen>
  );
}
