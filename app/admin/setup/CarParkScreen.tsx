import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement, type ReactNode } from 'react';

import { AuditedFormScreen } from '@/components/ui/admin/AuditedFormScreen';
import { Columns } from '@/components/ui/admin/Columns';
import { FormSwitchRow } from '@/components/ui/forms';
import {
  ListGroup,
  QueryScreen,
  QueryView,
  Section,
  showToast,
  SkeletonList,
} from '@/components/ui/primitives';
import { CarParkAccessFields, CarParkIdentityFields } from '@/components/ui/setup/CarParkFields';
import { CoverageLedger } from '@/components/ui/setup/CoverageLedger';
import { OPERATIONS } from '@/domain/api';
import { getBoundary } from '@/domain/geo';
import type { CarPark } from '@/domain/model/carPark';
import type { ServiceArea } from '@/domain/model/serviceArea';
import { useAdminDocument } from '@/hooks/useAdminRecords';
import { useForm } from '@/hooks/useForm';
import { useOperationMutation } from '@/hooks/useOperation';
import { usePriceCoverage } from '@/hooks/usePriceSetup';

import { useAdminNavigation, type AdminScreenProps } from '../routes';
import { AreaScope } from './AreaScope';
import { PositionFields } from './PositionFields';

const TITLE = 'Car park';

function StationCoverage({ carPark }: { carPark: CarPark }): ReactNode {
  const { data, error, refetch } = usePriceCoverage(carPark.serviceAreaId);
  return (
    <QueryView
      query={{ data: data?.stationCounts[carPark.id], error, refetch }}
      skeleton={<SkeletonList rowCount={1} />}
    >
      {(stationCounts) => <CoverageLedger stationCounts={stationCounts} />}
    </QueryView>
  );
}

function CarParkForm({ carPark, area }: { carPark: CarPark | null; area: ServiceArea }): ReactElement {
  const navigation = useAdminNavigation();
  const saveCarPark = useOperationMutation('saveCarPark');
  const [carParkId] = useState(() => carPark?.id ?? randomUUID());
  const form = useForm({
    schema: OPERATIONS.saveCarPark.input,
    initialValues: {
      carParkId,
      name: carPark?.name ?? '',
      address: carPark?.address ?? '',
      type: carPark?.type ?? 'secure',
      companyName: carPark?.companyName ?? '',
      lat: String(carPark?.lat ?? ''),
      lng: String(carPark?.lng ?? ''),
      clearanceMetres: String(carPark?.clearanceMetres ?? ''),
      accessNotes: carPark?.accessNotes ?? '',
      driverNotes: carPark?.driverNotes ?? '',
      active: carPark?.active ?? true,
      reason: carPark ? '' : 'New car park',
    },
    onSubmit: async (input) => {
      await saveCarPark.mutateAsync(input);
      showToast('Car park saved');
      navigation.goBack();
    },
  });

  return (
    <AuditedFormScreen
      isWide
      title={carPark ? 'Edit car park' : 'Add a car park'}
      subtitle={area.city}
      form={form}
      submitLabel="Save car park"
      reasonSuggestions={['Access changed', 'Site manager asked', 'Fixing a mistake']}
    >
      <Columns>
        <>
          <CarParkIdentityFields isWorkplace={form.values.type === 'workplace'} />
          <ListGroup>
            <FormSwitchRow
              name="active"
              title="Open for orders"
              subtitle="Closing it stops new orders only"
            />
          </ListGroup>
          {carPark && <StationCoverage carPark={carPark} />}
        </>
        <>
          <Section title="Position">
            <PositionFields
              hint="Tap the map to put the pin on the entrance."
              boundaries={[getBoundary(area)]}
              fitTo={carPark ? [carPark] : undefined}
            />
          </Section>
          <Section title="Getting in">
            <CarParkAccessFields />
          </Section>
        </>
      </Columns>
    </AuditedFormScreen>
  );
}

export function CarParkScreen({ route }: AdminScreenProps<'CarPark'>): ReactElement {
  const { carParkId = null, serviceAreaId } = route.params ?? {};
  const carParkQuery = useAdminDocument('carParks', carParkId);
  const carPark = carParkQuery.data ?? null;
  if (carParkId !== null && !carPark) {
    return (
      <QueryScreen
        title={TITLE}
        query={carParkQuery}
        empty={{ icon: 'location-outline', title: 'We couldn’t find that car park' }}
      />
    );
  }
  return (
    <AreaScope title={TITLE} serviceAreaId={carPark?.serviceAreaId ?? serviceAreaId}>
      {({ area }) => <CarParkForm key={carParkId} carPark={carPark} area={area} />}
    </AreaScope>
  );
}
