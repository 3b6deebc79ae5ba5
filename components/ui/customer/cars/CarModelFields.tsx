import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { FormSelect, FormTextField } from '@/components/ui/forms';
import type { CarCatalogue } from '@/domain/model/car';

import type { CarFormValues } from './carFormValues';
import { CatalogueField } from './CatalogueField';

/** Make, model and year: lists when there is a `catalogue`, free text when it could not be loaded. */
export function CarModelFields({ catalogue }: { catalogue: CarCatalogue | undefined }): ReactElement {
  const { values, setFieldValue } = useFormikContext<CarFormValues>();
  const modelTextField = <FormTextField name="model" label="Model" autoCapitalize="words" />;

  if (!catalogue) {
    return (
      <>
        <FormTextField
          name="make"
          label="Make"
          hint="Our list didn’t load, so type it in."
          autoCapitalize="words"
        />
        {modelTextField}
        <FormTextField name="year" label="Year" inputMode="numeric" />
      </>
    );
  }

  const models = catalogue.makes.find((make) => make.name === values.make)?.models;
  const isCustomMake = values.make !== '' && !models;
  return (
    <>
      <CatalogueField
        name="make"
        label="Make"
        choices={catalogue.makes.map((make) => make.name)}
        onSelect={() => void setFieldValue('model', '', false)}
      />
      {isCustomMake ? (
        modelTextField
      ) : (
        <CatalogueField
          key={values.make}
          name="model"
          label="Model"
          choices={models ?? []}
          placeholder={models ? undefined : 'Choose a make first'}
          isDisabled={!models}
        />
      )}
      <FormSelect
        name="year"
        label="Year"
        options={catalogue.years.map(String).map((year) => ({ value: year, label: year }))}
      />
    </>
  );
}
