import type { ReactElement } from 'react';

import { CompanyStatusBadge } from '@/components/ui/admin/CompanyStatusBadge';
import { Card, ListScreen, Row, Text, TwoPane } from '@/components/ui/primitives';
import { useAllCompanies } from '@/hooks/useAdminRecords';

import { DetailPane } from '../DetailPane';
import { useDetailSelection } from '../useDetailSelection';

export function CompaniesScreen(): ReactElement {
  const companies = useAllCompanies();
  const { selectedTarget, openDetail } = useDetailSelection();
  return (
    <TwoPane
      primary={
        <ListScreen
          title="Workplaces"
          query={companies}
          getKey={(company) => company.id}
          renderItem={({ id, name, status, carParkAddress }) => (
            <Card
              gap="xs"
              isSelected={id === selectedTarget?.id}
              onPress={() => openDetail({ type: 'company', id })}
            >
              <Row gap="xs" justify="space-between" wrap>
                <Text variant="bodyStrong">{name}</Text>
                <CompanyStatusBadge status={status} />
              </Row>
              <Text variant="small" color="muted">
                {carParkAddress}
              </Text>
            </Card>
          )}
          empty={{
            icon: 'business-outline',
            title: 'No workplaces yet',
            message: 'Customers register their company’s car park from Profile.',
          }}
        />
      }
      secondary={<DetailPane target={selectedTarget} />}
    />
  );
}
