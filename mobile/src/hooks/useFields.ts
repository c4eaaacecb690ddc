import { zodResolver } from '@hookform/resolvers/zod';
import get from 'lodash/get';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

export type Fields<T extends FieldValues> = {
  form: UseFormReturn<T>;
  values: T;
  set: <P extends Path<T>>(name: P, value: PathValue<T, P>) => void;
  /** The props that tie a field component to one value. */
  field: <P extends Path<T>>(
    name: P,
  ) => { value: PathValue<T, P>; onChange: (value: PathValue<T, P>) => void; error?: string };
  /** The first error, once she has tried to submit. */
  problem?: string;
};

function firstMessage(errors: unknown): string | undefined {
  if (typeof errors !== 'object' || errors === null) return undefined;
  if ('message' in errors && typeof errors.message === 'string') return errors.message;
  return Object.values(errors).map(firstMessage).find(Boolean);
}

/** A form checked by the same schema as the record it makes. */
export function useFields<T extends FieldValues>(schema: z.ZodType<T, T>, initial: T): Fields<T> {
  const form = useForm<T>({ defaultValues: initial as DefaultValues<T>, resolver: zodResolver(schema) });
  const values = useWatch({ control: form.control }) as T;
  const { errors, isSubmitted } = form.formState;

  const set: Fields<T>['set'] = (name, value) => {
    form.setValue(name, value);
    // The whole form, since a rule such as "ends after it starts" spans fields.
    if (isSubmitted) void form.trigger();
  };

  return {
    form,
    values,
    set,
    field: (name) => ({
      value: get(values, name),
      onChange: (value) => set(name, value),
      error: firstMessage(get(errors, name)),
    }),
    problem: firstMessage(errors),
  };
}
