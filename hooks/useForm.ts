import {
  useFormik,
  validateYupSchema,
  yupToFormErrors,
  type FormikContextType,
  type FormikValues,
} from 'formik';
import type { AnyObjectSchema, InferType } from 'yup';

import { getErrorMessage, isRefusal } from '@/lib/errors';
import { getServerTime } from '@/store/clockOffset';

interface FormOptions<Values, Schema extends AnyObjectSchema> {
  schema: Schema;
  initialValues: Values;
  /** Receives the values as cast by `schema`. A rejection is shown in the form. */
  onSubmit: (input: InferType<Schema>) => Promise<unknown>;
}

export interface Form<Values> extends FormikContextType<Values> {
  /** The message of the last failed submission, unless it is shown beside a field. */
  submitError: string | undefined;
  submit: () => void;
}

/** Formik for a server operation: a refusal that names a field becomes that field's error. */
export function useForm<Values extends FormikValues, Schema extends AnyObjectSchema>({
  schema,
  initialValues,
  onSubmit,
}: FormOptions<Values, Schema>): Form<Values> {
  const formik = useFormik<Values>({
    initialValues,
    // Unlike `validationSchema`, this can pass the same context as the server does.
    validate: (values) =>
      validateYupSchema(values, schema, false, { now: getServerTime() }).then(() => ({}), yupToFormErrors),
    // Validating on blur would erase a refusal before the user has changed anything.
    validateOnBlur: false,
    onSubmit: async (values, { resetForm, setFieldError, setStatus }) => {
      setStatus(undefined);
      try {
        await onSubmit(schema.cast(values, { stripUnknown: true }));
        // The submitted values no longer count as unsaved input.
        resetForm({ values });
      } catch (error) {
        if (isRefusal(error) && error.field && error.field in values)
          setFieldError(error.field, error.message);
        else setStatus(getErrorMessage(error));
      }
    },
  });

  function submit(): void {
    if (!formik.isSubmitting) formik.handleSubmit();
  }

  return { ...formik, submitError: formik.status, submit };
}
