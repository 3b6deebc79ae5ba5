import type { ReactElement } from 'react';

import { ContactFields } from '@/components/ui/account/ContactFields';
import { FormScreen } from '@/components/ui/account/FormScreen';
import { Banner, Text } from '@/components/ui/primitives';
import { profileSchema } from '@/domain/api/accounts';
import { formatMobile } from '@/domain/format';
import type { User } from '@/domain/model/user';
import { useForm } from '@/hooks/useForm';
import { useSession } from '@/hooks/useSession';
import { useSignOut } from '@/hooks/useSignOut';

export type Contact = Pick<User, 'name' | 'mobile'>;

interface ContactScreenProps {
  initialContact: Contact;
  onSubmit: (contact: Contact) => Promise<void>;
}

export function ContactScreen({ initialContact, onSubmit }: ContactScreenProps): ReactElement {
  const { email, role } = useSession();
  const signOut = useSignOut();
  const form = useForm({
    schema: profileSchema,
    initialValues: { name: initialContact.name, mobile: formatMobile(initialContact.mobile) },
    onSubmit,
  });

  return (
    <FormScreen
      title="Welcome to Brimful"
      form={form}
      submitLabel="Continue"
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
