import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { ZodType } from 'zod';

/** A form whose rules depend on its own choices, such as grams or pieces. */
export function useSchemaForm<Values extends FieldValues, Draft>(
  defaultValues: Values,
  schemaFor: (values: Values) => ZodType<Draft, Values>
): UseFormReturn<Values, unknown, Draft> {
  return useForm<Values, unknown, Draft>({
    mode: 'onChange',
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver: (values, context, options) =>
      zodResolver(schemaFor(values))(values, context, options),
  });
}
