import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ContactFields } from '@/components/ui/account/ContactFields';
import { FormScreen } from '@/components/ui/forms';
import { showToast, TextField } from '@/components/ui/primitives';
import { profileSchema } from '@/domain/api/accounts';
import { formatMobile } from '@/domain/format';
import { useForm } from '@/hooks/useForm';
import { useProfile, useUpdateProfile } from '@/hooks/useProfile';

export function EditProfileScreen(): ReactElement {
  const navigation = useNavigation();
  const profile = useProfile();
  const { mutateAsync: updateProfile } = useUpdateProfile();
  const form = useForm({
    schema: profileSchema,
    initialValues: { name: profile.name, mobile: formatMobile(profile.mobile) },
    onSubmit: async (contact) => {
      await updateProfile(contact);
      showToast('Details saved');
      navigation.goBack();
    },
  });

  return (
    <FormScreen title="Your details" form={form} submitLabel="Save">
      <ContactFields onSubmit={form.submit} />
      <TextField label="Email" value={profile.email} hint="You sign in with this address." isDisabled />
    </FormScreen>
  );
}
