import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { WorkplaceCard } from '@/components/ui/account/WorkplaceCard';
import { Button, EmptyState, ListScreen, showToast } from '@/components/ui/primitives';
import { formatStaffInvitation } from '@/domain/staffInvitation';
import { useServices } from '@/hooks/useServices';
import { useWorkplaces } from '@/hooks/useWorkplaces';
import { getErrorMessage } from '@/lib/errors';

import type { CustomerAccountStackParamList } from '../routes';

export function WorkplacesScreen({
  navigation,
}: NativeStackScreenProps<CustomerAccountStackParamList, 'Workplaces'>): ReactElement {
  const { files } = useServices();
  const workplaces = useWorkplaces();
  const isLatestPending = workplaces.data?.[0]?.status === 'pending';

  function shareInvitation(invitation: string): void {
    files.shareText(invitation).catch((error: unknown) => showToast(getErrorMessage(error), 'error'));
  }

  return (
    <ListScreen
      title="Your workplaces"
      listHeader={
        isLatestPending ? (
          <EmptyState
            icon="checkmark-circle-outline"
            tone="success"
            title="Received"
            message="Thanks. We’ll check that we can deliver to this car park, then tell you here and by email."
          />
        ) : undefined
      }
      query={workplaces}
      getKey={({ id }) => id}
      renderItem={(company) => {
        const invitation = formatStaffInvitation(company.name);
        return (
          <WorkplaceCard
            company={company}
            invitation={invitation}
            onShareInvitation={() => shareInvitation(invitation)}
          />
        );
      }}
      empty={{
        icon: 'business-outline',
        title: 'No workplaces yet',
        message: 'Register your staff car park, and your whole team can get fills at work.',
      }}
      footer={
        <Button
          label="Register a workplace"
          icon="add"
          variant="outline"
          onPress={() => navigation.navigate('RegisterWorkplace')}
        />
      }
    />
  );
}
