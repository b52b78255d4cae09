import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, useFormState, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { ZodType } from 'zod';
import { useOnce } from './use-once';

/**
 * A form checked by one of core's schemas, which may depend on the form's own values, such as its currency.
 * Read values with `useWatch`: the compiler would cache `watch`.
 */
export function useSchemaForm<Input extends FieldValues, Output>(
  schemaFor: (values: Input) => ZodType<Output, Input>,
  defaultValues: Input,
) {
  const { control, setValue, getValues, setError, reset, handleSubmit } = useForm<Input, unknown, Output>({
    defaultValues: defaultValues as DefaultValues<Input>,
    resolver: (values, context, options) =>
      standardSchemaResolver(schemaFor(values))(values, context, options),
  });
  const { isDirty, isSubmitting } = useFormState({ control });
  const once = useOnce();

  /** Checks the fields, then saves. Once `save` has given true, further taps do nothing. */
  const submit = (save: (output: Output) => Promise<boolean>, onSaved?: () => void) =>
    once(async () => {
      const outcome = { saved: false };
      await handleSubmit(async (output) => void (outcome.saved = await save(output)))();
      return outcome.saved;
    }, onSaved);

  return { control, setValue, getValues, setError, reset, submit, isDirty, isSubmitting };
}
