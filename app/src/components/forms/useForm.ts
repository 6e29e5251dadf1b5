import {useFormik, yupToFormErrors, type FormikHelpers, type FormikValues} from 'formik';
import {useRef} from 'react';
import {AccessibilityInfo} from 'react-native';
import type {Schema} from 'yup';
import {isRefusal} from '../../networking/apiError';
import {useFailureToast} from './useFailureToast';

interface FormOptions<Values, Request> {
  /** The contract's schema for the request, which the server applies too. */
  schema: Schema<Request>;
  initialValues: Values;
  /** Receives the values as normalized by `schema`. A rejection keeps the form as it is. */
  onSubmit(request: Request, helpers: FormikHelpers<Values>): Promise<unknown>;
}

/** Formik, with a refusal's message kept in `status` and any other failure shown as a retry toast. */
export function useForm<Values extends FormikValues, Request>({
  schema,
  initialValues,
  onSubmit,
}: FormOptions<Values, Request>) {
  const {showFailure, hideFailure} = useFailureToast();
  const pendingSubmission = useRef<Promise<void>>(null);

  async function submitValues(values: Values, helpers: FormikHelpers<Values>) {
    hideFailure();
    helpers.setStatus(undefined);
    try {
      await onSubmit(await schema.validate(values, {stripUnknown: true}), helpers);
    } catch (error) {
      if (isRefusal(error)) {
        AccessibilityInfo.announceForAccessibility(error.message);
        helpers.setStatus(error.message);
      } else {
        showFailure(error, helpers.submitForm);
      }
    }
  }

  return useFormik<Values>({
    initialValues,
    // `validationSchema` would replace '' with undefined, and so disagree with the server.
    validate: values =>
      schema.validate(values, {abortEarly: false}).then(() => ({}), yupToFormErrors),
    // A double tap joins the submission that is in progress.
    onSubmit(values, helpers) {
      pendingSubmission.current ??= submitValues(values, helpers).finally(() => {
        pendingSubmission.current = null;
      });
      return pendingSubmission.current;
    },
  });
}
