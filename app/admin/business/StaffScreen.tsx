import sortBy from 'lodash/sortBy';
import { useState, type ReactElement } from 'react';

import { RoleFields } from '@/components/ui/admin/RoleFields';
import { FormTextField } from '@/components/ui/forms';
import { Avatar, ListGroup, ListRow, QueryView, Screen, Section, Text } from '@/components/ui/primitives';
import type { ServiceArea } from '@/domain/model/serviceArea';
import type { Role, User } from '@/domain/model/user';
import { useStaff } from '@/hooks/useAdminRecords';
import { useServiceAreas } from '@/hooks/useServiceAreas';

import { StaffActionButton } from '../actions/StaffActionButton';
import { StaffActionSheet } from '../actions/StaffActionSheet';

const SECTIONS: { role: Role; title: string }[] = [
  { role: 'driver', title: 'Drivers' },
  { role: 'admin', title: 'Admins' },
];

function describeMember({ email, role, serviceAreaIds }: User, areas: ServiceArea[]): string {
  if (role !== 'driver') return email;
  const cities = areas.filter((area) => serviceAreaIds.includes(area.id)).map((area) => area.city);
  return `${cities.join(', ') || 'No city'} · ${email}`;
}

function AddStaffButton({ areas }: { areas: ServiceArea[] }): ReactElement {
  const defaultAreaIds = areas.length === 1 ? areas.map((area) => area.id) : [];
  return (
    <StaffActionButton
      label="Add staff"
      icon="person-add-outline"
      variant="primary"
      operation="setUserRole"
      initialValues={{ email: '', role: 'driver', serviceAreaIds: defaultAreaIds }}
      title="Add staff"
      message="They need a Brimful account with a confirmed email first."
      confirmLabel="Add to staff"
      successMessage="Added to staff"
      reasonField={{ suggestions: ['New starter'] }}
    >
      <FormTextField name="email" label="Email" inputMode="email" autoCapitalize="none" autoCorrect={false} />
      <RoleFields areas={areas} canRemove={false} />
    </StaffActionButton>
  );
}

export function StaffScreen(): ReactElement {
  const staffQuery = useStaff();
  const areasQuery = useServiceAreas();
  const areas = areasQuery.data ?? [];
  const [editedMember, setEditedMember] = useState<User | null>(null);

  function renderMembers(members: User[]): ReactElement {
    if (members.length === 0) return <Text color="muted">Nobody yet.</Text>;
    return (
      <ListGroup>
        {sortBy(members, 'name').map((member) => (
          <ListRow
            key={member.id}
            leading={<Avatar name={member.name || member.email} />}
            title={member.name || member.email}
            subtitle={describeMember(member, areas)}
            onPress={() => setEditedMember(member)}
          />
        ))}
      </ListGroup>
    );
  }

  return (
    <Screen title="Staff" footer={areasQuery.data && <AddStaffButton areas={areas} />}>
      <QueryView query={staffQuery}>
        {(staff) => (
          <QueryView query={areasQuery}>
            {() =>
              SECTIONS.map(({ role, title }) => (
                <Section key={role} title={title}>
                  {renderMembers(staff.filter((member) => member.role === role))}
                </Section>
              ))
            }
          </QueryView>
        )}
      </QueryView>
      {editedMember && (
        <StaffActionSheet
          isOpen
          operation="setUserRole"
          initialValues={{
            email: editedMember.email,
            role: editedMember.role,
            serviceAreaIds: editedMember.serviceAreaIds,
          }}
          title={editedMember.name || 'Change role'}
          message={editedMember.email}
          confirmLabel="Save changes"
          successMessage="Staff updated"
          reasonField={{ suggestions: ['Changed city', 'Left the company'] }}
          onClose={() => setEditedMember(null)}
        >
          <RoleFields areas={areas} canRemove />
        </StaffActionSheet>
      )}
    </Screen>
  );
}
