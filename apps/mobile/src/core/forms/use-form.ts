import { useFormik } from 'formik';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { z } from 'zod';
import { explain } from '../api/failure';
import { useLateFailure } from '../use-late-failure';

export type Fields = Record<string, string | boolean>;

export interface FieldBinding<Value> {
  value: Value;
  error: string | undefined;
  /** Changes when the field should take the focus, which also scrolls it into view. */
  focusRequest: object | null;
  onChange: (value: Value) => void;
  onBlur: () => void;
  onEnter: () => void;
}

export interface FormStatus {
  dirty: boolean;
  submitting: boolean;
  disabled: boolean;
  /** A failure that belongs to no one field. */
  failure: string | null;
  submit: () => void;
}

export interface Form<Values extends Fields> extends FormStatus {
  field: <Name extends keyof Values & string>(name: Name) => FieldBinding<Values[Name]>;
}

export interface FormOptions<Values extends Fields, Parsed> {
  schema: z.ZodType<Parsed>;
  initialValues: Values;
  disabled?: boolean;
  save: (parsed: Parsed) => Promise<void>;
  /** The field beside which a failure of `save` is shown. */
  fieldToBlame?: (error: unknown, values: Values) => keyof Values | null;
}

interface Setback<Values> {
  field: keyof Values | null;
  message: string | null;
}

/** Formik, with a zod schema as its rules and the server's refusals shown beside the field that they concern. */
export function useForm<Values extends Fields, Parsed>({
  schema,
  initialValues,
  disabled = false,
  save,
  fieldToBlame,
}: FormOptions<Values, Parsed>): Form<Values> {
  const [setback, setSetback] = useState<Setback<Values> | null>(null);
  const saving = useRef(false);
  const reportIfGone = useLateFailure();

  const formik = useFormik<Values>({
    initialValues,
    async onSubmit(values) {
      Keyboard.dismiss();
      try {
        await save(schema.parse(values));
      } catch (error) {
        reportIfGone(error);
        setSetback({ field: fieldToBlame?.(error, values) ?? null, message: explain(error) });
      }
    },
  });
  const issues = schema.safeParse(formik.values).error?.issues ?? [];
  const issueOf = (name: string): string | undefined => issues.find(({ path }) => path[0] === name)?.message;

  async function submit(): Promise<void> {
    if (disabled || saving.current) return;
    const names = Object.keys(initialValues);
    const firstInvalid = names.find(issueOf);
    if (firstInvalid) {
      for (const name of names) void formik.setFieldTouched(name);
      setSetback({ field: firstInvalid, message: null });
      return;
    }
    setSetback(null);
    saving.current = true;
    await formik.submitForm();
    saving.current = false;
  }

  return {
    disabled,
    dirty: formik.dirty,
    submitting: formik.isSubmitting,
    failure: setback?.field === null ? setback.message : null,
    submit: () => void submit(),
    field(name) {
      const ownSetback = setback?.field === name ? setback : null;
      return {
        value: formik.values[name],
        error: ownSetback?.message ?? (formik.touched[name] ? issueOf(name) : undefined),
        focusRequest: ownSetback,
        onChange(value) {
          if (ownSetback) setSetback(null);
          void formik.setFieldValue(name, value);
        },
        onEnter: () => void submit(),
        onBlur() {
          if (formik.values[name] !== '') void formik.setFieldTouched(name);
        },
      };
    },
  };
}
