import type { ReactElement } from 'react';

import { Columns } from '@/components/ui/admin/Columns';
import { CompanyStatusBadge } from '@/components/ui/admin/CompanyStatusBadge';
import { EmailButton } from '@/components/ui/admin/ContactButtons';
import { DetailScreen } from '@/components/ui/admin/DetailScreen';
import { Card, Divider, LedgerRow, QueryView, Row, Text } from '@/components/ui/primitives';
import { radii } from '@/constants/layout';
import { createStyles } from '@/constants/theme';
import { formatCount } from '@/domain/format';
import type { Company } from '@/domain/model/carPark';
import { useAdminDocument } from '@/hooks/useAdminRecords';
import { useServices } from '@/hooks/useServices';

import { CompanyDecisionButtons } from '../actions/CompanyDecisionButtons';
import type { AdminScreenProps } from '../routes';

function CompanyContent({ company }: { company: Company }): ReactElement {
  const styles = useStyles();
  const { MapView } = useServices();
  const { id, name, lat, lng, status, rejectionReason } = company;
  return (
    <Columns>
      <Card accessibilityLabel="Workplace summary">
        <Text variant="heading">{name}</Text>
        <CompanyStatusBadge status={status} />
        <Divider />
        <LedgerRow label="Car park" value={company.carParkAddress} />
        <LedgerRow label="Contact" value={company.contactName} />
        <LedgerRow label="Work email" value={company.workEmail} />
        <LedgerRow label="Likely users" value={formatCount(company.estUsers, 'person', 'people')} />
        {rejectionReason !== null && <LedgerRow label="Contact was told" value={rejectionReason} />}
        <Row gap="sm" wrap>
          {status === 'pending' && <CompanyDecisionButtons companyId={id} />}
          <EmailButton email={company.workEmail} />
        </Row>
      </Card>
      <MapView
        accessibilityLabel={`Map of the pin for ${name}`}
        markers={[{ id, title: name, lat, lng }]}
        style={styles.map}
      />
    </Columns>
  );
}

export function CompanyDetail({ companyId, isPane }: { companyId: string; isPane?: boolean }): ReactElement {
  return (
    <DetailScreen title="Workplace" isPane={isPane}>
      <QueryView
        query={useAdminDocument('companies', companyId)}
        empty={{
          icon: 'business-outline',
          title: 'No such workplace',
          message: 'Its contact may have deleted their account.',
        }}
      >
        {(company) => <CompanyContent key={company.id} company={company} />}
      </QueryView>
    </DetailScreen>
  );
}

export function CompanyScreen({ route }: AdminScreenProps<'Company'>): ReactElement {
  return <CompanyDetail companyId={route.params.companyId} />;
}

const useStyles = createStyles(() => ({
  map: { height: 320, borderRadius: radii.card, overflow: 'hidden' },
}));
