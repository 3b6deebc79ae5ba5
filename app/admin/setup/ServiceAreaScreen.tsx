import { useState, type ReactElement } from 'react';

import { AuditedFormScreen } from '@/components/ui/admin/AuditedFormScreen';
import { Columns } from '@/components/ui/admin/Columns';
import { FormSwitchRow, FormTextField } from '@/components/ui/forms';
import { ListGroup, ListRow, QueryScreen, Section, showToast } from '@/components/ui/primitives';
import { DispatchFields } from '@/components/ui/setup/DispatchFields';
import { OpeningHoursFields } from '@/components/ui/setup/OpeningHoursFields';
import { OPERATIONS } from '@/domain/api';
import type { ServiceArea } from '@/domain/model/serviceArea';
import { useAdminDocument } from '@/hooks/useAdminRecords';
import { useForm } from '@/hooks/useForm';
import { useSaveServiceArea } from '@/hooks/usePriceSetup';

import { useAdminNavigation, type AdminScreenProps } from '../routes';
import { BoundaryFields } from './BoundaryFields';
import { PositionFields } from './PositionFields';
import { buildInitialValues, tryParseBoundary } from './serviceAreaValues';
import { WaitlistOfferSheet } from './WaitlistOfferSheet';

function ServiceAreaForm({ area }: { area: ServiceArea | null }): ReactElement {
  const navigation = useAdminNavigation();
  const saveArea = useSaveServiceArea();
  const [initialValues] = useState(() => buildInitialValues(area));
  const [waitlistOffer, setWaitlistOffer] = useState<'afterSave' | 'onRequest' | null>(null);
  const form = useForm({
    schema: OPERATIONS.saveServiceArea.input,
    initialValues,
    onSubmit: async (input) => {
      await saveArea.mutateAsync(input);
      if (input.active && !initialValues.active) {
        setWaitlistOffer('afterSave');
      } else {
        showToast(`${input.city} saved`);
        navigation.goBack();
      }
    },
  });
  const { boundary, parseError } = tryParseBoundary(form.values.polygon);
  const isOpening = form.values.active && !initialValues.active;

  function closeWaitlistOffer(): void {
    if (waitlistOffer === 'afterSave') navigation.goBack();
    else setWaitlistOffer(null);
  }

  return (
    <AuditedFormScreen
      isWide
      title={area?.city ?? 'Add a city'}
      form={form}
      submitLabel="Save city"
      reasonSuggestions={
        isOpening ? ['Ready for orders'] : ['Demand changed', 'Drivers changed', 'Fixing a mistake']
      }
    >
      <Columns>
        <>
          <FormTextField name="city" label="City" autoCapitalize="words" />
          <ListGroup>
            <FormSwitchRow
              name="active"
              title="Open for orders"
              subtitle="Closing a city stops new orders only"
            />
            {area?.active && (
              <ListRow
                title="Email the waitlist"
                subtitle="Only people who haven’t been told"
                onPress={() => setWaitlistOffer('onRequest')}
              />
            )}
          </ListGroup>
          <Section title="Boundary">
            <BoundaryFields boundary={boundary} parseError={parseError} />
          </Section>
          <Section title="Delivery windows">
            <OpeningHoursFields />
          </Section>
        </>
        <>
          <Section title="Dispatch">
            <DispatchFields />
          </Section>
          {boundary && (
            <Section title="Depot">
              <PositionFields
                namePrefix="dispatch.depot."
                hint="Tap the map where drivers start their day."
                boundaries={[boundary]}
              />
            </Section>
          )}
        </>
      </Columns>
      <WaitlistOfferSheet
        isOpen={waitlistOffer !== null}
        serviceAreaId={initialValues.serviceAreaId}
        city={area?.city ?? form.values.city.trim()}
        onClose={closeWaitlistOffer}
      />
    </AuditedFormScreen>
  );
}

export function ServiceAreaScreen({ route }: AdminScreenProps<'ServiceArea'>): ReactElement {
  const serviceAreaId = route.params?.serviceAreaId ?? null;
  const areaQuery = useAdminDocument('serviceAreas', serviceAreaId);
  if (serviceAreaId === null || areaQuery.data)
    return <ServiceAreaForm key={serviceAreaId} area={areaQuery.data ?? null} />;
  return (
    <QueryScreen
      title="City"
      query={areaQuery}
      empty={{ icon: 'map-outline', title: 'We couldn’t find that city' }}
    />
  );
}
