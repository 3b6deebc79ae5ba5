import type { ReactElement } from 'react';

import { AuditedFormScreen } from '@/components/ui/admin/AuditedFormScreen';
import { Columns } from '@/components/ui/admin/Columns';
import { Banner, showToast } from '@/components/ui/primitives';
import { ListPriceCard } from '@/components/ui/setup/ListPriceCard';
import { OPERATIONS } from '@/domain/api';
import { FUEL_GRADES, mapGrades } from '@/domain/model/fuel';
import { hasListPrices } from '@/domain/model/serviceArea';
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
      reason: hasListPrices(area) ? '' : 'First prices',
    },
    onSubmit: async (input) => {
      await setListPrices.mutateAsync(input);
      showToast(`${area.city} prices saved`);
      navigation.goBack();
    },
  });

  return (
    <AuditedFormScreen
      isWide
      title={TITLE}
      subtitle={area.city}
      form={form}
      submitLabel="Save prices"
      reasonSuggestions={['Wholesale price changed', 'Following the market', 'Fixing a mistake']}
    >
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
          <ListPriceCard
            key={grade}
            grade={grade}
            averages={coverageQuery.data?.averages[grade]}
            isLoading={coverageQuery.isLoading}
          />
        ))}
      </Columns>
    </AuditedFormScreen>
  );
}

export function ListPricesScreen({ route }: AdminScreenProps<'ListPrices'>): ReactElement {
  return (
    <AreaScope title={TITLE} serviceAreaId={route.params?.serviceAreaId}>
      {(selection) => <ListPricesForm key={selection.area.id} {...selection} />}
    </AreaScope>
  );
}
