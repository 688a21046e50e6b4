import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod';

/** A form that is checked with the route's own schema and then sent. */
export function useAccountForm<Typed extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Typed>,
  defaultValues: DefaultValues<Typed>,
  send: (values: Parsed) => Promise<unknown>,
) {
  const form = useForm<Typed, unknown, Parsed>({ resolver: zodResolver(schema), defaultValues });
  // With no time in the cache, a password is gone when its screen is.
  const { mutate, isPending, error } = useMutation({ mutationFn: send, gcTime: 0 });
  const submit = form.handleSubmit((values) => {
    Keyboard.dismiss();
    if (!isPending) mutate(values);
  });
  return { form, submit: () => void submit(), busy: isPending, error };
}
