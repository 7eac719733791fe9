import { type Fields, type Form, type FormOptions, useForm } from '@/core/forms/use-form';
import { useOffline } from './account-store';

/** A form that saves to the server, and so cannot be sent offline. */
export function useWriteForm<Values extends Fields, Parsed>(
  options: FormOptions<Values, Parsed>,
): Form<Values> {
  return useForm({ ...options, disabled: useOffline() || options.disabled });
}
