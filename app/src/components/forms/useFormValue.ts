import {useField, useFormikContext} from 'formik';

/** Binds a control to the value at `name`. `error` appears after the first attempt to submit. */
export function useFormValue<Value>(name: string) {
  const {submitCount, setStatus} = useFormikContext();
  const [{value}, {error}, {setValue}] = useField<Value>(name);
  return {
    value,
    error: submitCount > 0 ? error : undefined,
    setValue(nextValue: Value) {
      // The server's refusal was about the previous values.
      setStatus(undefined);
      setValue(nextValue);
    },
  };
}
