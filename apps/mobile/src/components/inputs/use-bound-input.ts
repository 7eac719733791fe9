import { type RefObject, useEffect, useRef, useState } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import type { FieldBinding } from '@/core/forms/use-form';

interface BoundInput {
  focused: boolean;
  inputProps: TextInputProps & { ref: RefObject<TextInput | null>; 'aria-invalid': boolean };
}

export function useBoundInput(label: string, field: FieldBinding<string>): BoundInput {
  const ref = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);

  useEffect(() => {
    if (field.focusRequest) ref.current?.focus();
  }, [field.focusRequest]);

  return {
    focused,
    inputProps: {
      ref,
      value: field.value,
      autoCorrect: false,
      autoComplete: 'off',
      'aria-label': label,
      'aria-invalid': field.error !== undefined,
      accessibilityHint: field.error,
      onChangeText: field.onChange,
      onSubmitEditing: field.onEnter,
      onFocus: () => setFocused(true),
      onBlur() {
        setFocused(false);
        field.onBlur();
      },
    },
  };
}
