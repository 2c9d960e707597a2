import { useEffect, useEffectEvent } from 'react';
import { type DefaultValues, type FieldValues, useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';

type LiveFormOptions<Values, Output> = {
  buildSchema: (values: Values) => z.ZodType<Output>;
  defaultValues: DefaultValues<Values>;
  /** Receives the parsed values after each edit, or null while they are invalid. */
  onEdit: (output: Output | null) => void;
};

/** A form without a submit button, whose errors always describe all of its current values. */
export function useLiveForm<Values extends FieldValues, Output>({
  buildSchema,
  defaultValues,
  onEdit,
}: LiveFormOptions<Values, Output>) {
  const { control, setValue, subscribe } = useForm<Values>({ defaultValues });
  const values = useWatch({ control }) as Values;
  const issues = buildSchema(values).safeParse(values).error?.issues ?? [];

  const reportEdit = useEffectEvent((editedValues: Values) =>
    onEdit(buildSchema(editedValues).safeParse(editedValues).data ?? null),
  );
  useEffect(
    () => subscribe({ callback: (state) => reportEdit(state.values), formState: { values: true } }),
    [subscribe],
  );

  const getError = (path: string) => issues.find((issue) => issue.path.join('.') === path)?.message;
  return { getError, setValue, values };
}
