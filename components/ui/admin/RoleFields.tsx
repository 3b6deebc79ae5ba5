import { useField } from 'formik';
import xor from 'lodash/xor';
import type { ReactElement } from 'react';

import { FormChipGroup } from '@/components/ui/forms';
import { ChoiceCard, Field, Stack, type Option } from '@/components/ui/primitives';
import type { ServiceArea } from '@/domain/model/serviceArea';
import type { Role } from '@/domain/model/user';

const ROLE_OPTIONS: Option<Role>[] = [
  { value: 'driver', label: 'Driver' },
  { value: 'admin', label: 'Admin' },
];
const REMOVAL_OPTION: Option<Role> = { value: 'customer', label: 'No longer staff' };

const ROLE_HINTS: Record<Role, string> = {
  driver: 'Sees and completes their own jobs.',
  admin: 'Can see every customer, move money and change staff.',
  customer: 'Loses staff access at once, and keeps a customer account.',
};

interface RoleFieldsProps {
  areas: Pick<ServiceArea, 'id' | 'city'>[];
  canRemove: boolean;
}

export function RoleFields({ areas, canRemove }: RoleFieldsProps): ReactElement {
  const [{ value: role }] = useField<Role>('role');
  const [{ value: areaIds }, { error }, { setValue: setAreaIds }] = useField<string[]>('serviceAreaIds');
  return (
    <>
      <FormChipGroup
        name="role"
        label="Role"
        hint={ROLE_HINTS[role]}
        options={canRemove ? [...ROLE_OPTIONS, REMOVAL_OPTION] : ROLE_OPTIONS}
      />
      {role === 'driver' && (
        <Field label="Drives in" error={error}>
          <Stack gap="sm">
            {areas.map(({ id, city }) => (
              <ChoiceCard
                key={id}
                role="checkbox"
                title={city}
                isSelected={areaIds.includes(id)}
                onPress={() => void setAreaIds(xor(areaIds, [id]))}
              />
            ))}
          </Stack>
        </Field>
      )}
    </>
  );
}
