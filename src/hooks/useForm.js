import { check } from '@alento/domain/schemas/problems.js';
import { getIn, useFormik } from 'formik';

/**
 * Formik with a zod schema. `onSubmit` gets the schema's output; what it throws is shown at the
 * fields the server named, or by SubmitButton, and what was typed stays.
 */
export const useForm = ({ schema, onSubmit, ...options }) => {
  const formik = useFormik({
    ...options,
    validateOnBlur: false,
    validate: values => check(schema, values).problems,
    onSubmit: async (values, helpers) => {
      helpers.setStatus(undefined);
      try {
        await onSubmit(schema.parse(values), helpers);
      } catch (error) {
        helpers.setErrors(error.fields ?? {});
        helpers.setStatus(error);
      }
    },
  });

  return {
    ...formik,
    failure: formik.status,
    /** Spread onto a field. Problems show from the first try at submitting, not while typing. */
    field: name => ({
      value: getIn(formik.values, name),
      onChange: value => formik.setFieldValue(name, value),
      problem: formik.submitCount > 0 ? formik.errors[name] : undefined,
    }),
  };
};
