import noop from 'lodash/noop';
import { useState, type ReactElement } from 'react';

import {
  Banner,
  Button,
  EmptyState,
  ErrorBanner,
  ListScreen,
  ProgressBar,
  Row,
  Screen,
  StatTile,
  Text,
} from '@/components/ui/primitives';
import { ImportResultLedger } from '@/components/ui/setup/ImportResultLedger';
import { CarParkRowCard, CsvColumnGuide, RowErrorCard } from '@/components/ui/setup/ImportRows';
import { parseCarParkCsv } from '@/domain/carParks/csv';
import { buildImportPreview, type ImportPreview } from '@/domain/carParks/importPreview';
import { formatCount } from '@/domain/format';
import type { ServiceArea } from '@/domain/model/serviceArea';
import { useCarParkImport } from '@/hooks/useCarParkSetup';
import { useFilePicker } from '@/hooks/useFilePicker';
import { getErrorMessage } from '@/lib/errors';

import { useAdminNavigation, type AdminScreenProps } from '../routes';
import { AreaScope } from './AreaScope';

const TITLE = 'Import car parks';

type PickedFile = ImportPreview & { fileName: string };

function PreviewStep({ file, onDiscard }: { file: PickedFile; onDiscard: () => void }): ReactElement {
  const navigation = useAdminNavigation();
  const { data: counts, error, isPending, importedRowCount, mutate } = useCarParkImport();
  const { carParks, errors, fileName } = file;

  if (counts) {
    return (
      <Screen
        title={TITLE}
        subtitle={fileName}
        footer={<Button label="Done" onPress={() => navigation.goBack()} />}
      >
        <EmptyState icon="checkmark" tone="success" title="Import finished" />
        <ImportResultLedger counts={counts} errorCount={errors.length} />
      </Screen>
    );
  }

  return (
    <ListScreen
      title={TITLE}
      subtitle={fileName}
      banner={
        error && (
          <Banner
            tone="error"
            title={`Stopped after ${formatCount(importedRowCount, 'row')}`}
            message={`${getErrorMessage(error)} Nothing will be added twice.`}
          />
        )
      }
      query={{ data: [...errors, ...carParks], error: null, refetch: noop }}
      getKey={(item) => ('message' in item ? String(item.rowNumber) : [item.name, item.lat, item.lng].join())}
      renderItem={(item) =>
        'message' in item ? <RowErrorCard error={item} /> : <CarParkRowCard row={item} />
      }
      listHeader={
        <>
          <Row wrap align="stretch">
            <StatTile label="Ready to import" value={formatCount(carParks.length, 'row')} />
            <StatTile
              label="Will be skipped"
              value={formatCount(errors.length, 'row')}
              tone={errors.length > 0 ? 'error' : undefined}
            />
          </Row>
          <Button label="Use another file" variant="outline" isDisabled={isPending} onPress={onDiscard} />
        </>
      }
      footer={
        <>
          {isPending && <ProgressBar label="Import progress" fraction={importedRowCount / carParks.length} />}
          <Button
            label={
              carParks.length > 0 ? `Import ${formatCount(carParks.length, 'car park')}` : 'Nothing to import'
            }
            detail={isPending ? `${formatCount(importedRowCount, 'row')} done` : undefined}
            isLoading={isPending}
            isDisabled={carParks.length === 0}
            onPress={() => mutate({ rows: carParks, reason: `From the file ${fileName}` })}
          />
        </>
      }
    />
  );
}

function CarParkImport({ areas }: { areas: ServiceArea[] }): ReactElement {
  const [file, setFile] = useState<PickedFile | null>(null);
  const filePicker = useFilePicker(({ name, text }) =>
    setFile({ ...buildImportPreview(parseCarParkCsv(text), areas), fileName: name }),
  );
  if (file) return <PreviewStep file={file} onDiscard={() => setFile(null)} />;
  return (
    <Screen
      title={TITLE}
      banner={filePicker.error && <ErrorBanner error={filePicker.error} />}
      footer={
        <Button
          label="Choose a CSV file"
          icon="document-outline"
          isLoading={filePicker.isPending}
          onPress={() => filePicker.mutate()}
        />
      }
    >
      <Text color="muted">
        Save your spreadsheet as CSV, with one car park in each row. Each joins the city that it’s in.
      </Text>
      <CsvColumnGuide />
    </Screen>
  );
}

export function CarParkImportScreen({ route }: AdminScreenProps<'CarParkImport'>): ReactElement {
  return (
    <AreaScope title={TITLE} serviceAreaId={route.params?.serviceAreaId}>
      {({ areas }) => <CarParkImport areas={areas} />}
    </AreaScope>
  );
}
