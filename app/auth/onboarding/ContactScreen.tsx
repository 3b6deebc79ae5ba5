import type { ReactElement } from 'react';

import { ContactFields } from '@/components/ui/account/ContactFields';
import { FormScreen } from '@/components/ui/forms';
import { Banner, Text } from '@/components/ui/primitives';
import { profileSchema } from '@/domain/api/accounts';
import { useForm } from '@/hooks/useForm';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { useSignOut } from '@/hooks/useSignOut';

import type { OnboardingScreenProps } from './routes';

export function ContactScreen({ navigation, onComplete }: OnboardingScreenProps<'Contact'>): ReactElement {
  const { location } = useServices();
  const { email, role } = useSession();
  const signOut = useSignOut();
  const form = useForm({
    schema: profileSchema,
    initialValues: { name: '', mobile: '' },
    onSubmit: async (contact) => {
      if (role !== 'customer') return onComplete({ ...contact, position: null, city: '' });

      const result = await location.requestPosition();
      if (result.status === 'granted') await onComplete({ ...contact, position: result.position, city: '' });
      else navigation.navigate('City', contact);
    },
  });

  return (
    <FormScreen
      title="Welcome to Brimful"
      form={form}
      submitLabel="Continue"
      isDiscardable
      secondaryAction={{ label: 'Use another account', onPress: () => signOut.mutate() }}
    >
      <Text color="muted">
        You’re signed in as <Text variant="bodyStrong">{email}</Text>. Tell us who you are.
      </Text>
      <ContactFields onSubmit={form.submit} />
      {role === 'customer' && (
        <Banner
          tone="primary"
          icon="location-outline"
          message="Next we’ll ask for your location, to check that we deliver near you. You can say no and pick your city instead."
        />
      )}
    </FormScreen>
  );
}
