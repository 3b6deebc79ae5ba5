import type { ReactElement } from 'react';

import { Columns } from '@/components/ui/admin/Columns';
import { ReasonField } from '@/components/ui/admin/ReasonField';
import { FormScreen } from '@/components/ui/forms';
import { Banner, showToast } from '@/components/ui/primitives';
import { ListPriceCard } from '@/components/ui/setup/ListPriceCard';
import { OPERATIONS } from '@/domain/api';
import { FUEL_GRADES, mapGrades } from '@/domain/model/fuel';
import { useForm } from '@/hooks/useForm';
import { useOperationMutation } from '@/hooks/useOperation';
import { usePriceCoverage } from '@/hooks/usePriceSetup';

import { useAdminNavigation, type AdminScreenProps } from '../routes';
import { AreaChips, AreaScope, type AreaSelection } from './AreaScope';

const TITLE = 'List prices';

function ListPricesForm({ area, areas }: AreaSelection): ReactElement {
  const navigation = useAdminNavigation();
  const coverageQuery = usePriceCoverage(area.id);
  const setListPrices = useOperationMutation('setListPrices');
  const form = useForm({
    schema: OPERATIONS.setListPrices.input,
    initialValues: {
      serviceAreaId: area.id,
      ...mapGrades((grade) => area.listPrices[grade]?.toFixed(1) ?? ''),
      reason: '',
    },
    onSubmit: async (input) => {
      await setListPrices.mutateAsync(input);
      showToast(`${area.city} prices saved`);
      navigation.goBack();
    },
  });

  return (
    <FormScreen isWide title={TITLE} subtitle={area.city} form={form} submitLabel="Save prices">
      <AreaChips area={area} areas={areas} isDisabled={form.dirty} />
      {coverageQuery.isError && (
        <Banner
          tone="error"
          message="We couldn’t load the area averages."
          action={{ label: 'Try again', onPress: () => void coverageQuery.refetch() }}
        />
      )}
      <Columns>
        {FUEL_GRADES.map((grade) => (
          <ListPriceCard key={grade} grade={grade} averages={coverageQuery.data?.averages[grade]} />
        ))}
      </Columns>
      <ReasonField label="Reason (optional)" />
    </FormScreen>
  );
}

export function ListPricesScreen({ route }: AdminScreenProps<'ListPrices'>): ReactElement {
  return (
    <AreaScope title={TITLE} serviceAreaId={route.params?.serviceAreaId}>
      {(selection) => <ListPricesForm key={selection.area.id} {...selection} />}
    </AreaScope>
  );
}
