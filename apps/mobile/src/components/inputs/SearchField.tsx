import { type ReactNode, useState } from 'react';
import { Icon } from '../base/Icon';
import { InputBox } from './InputBox';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...input }: SearchFieldProps): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <InputBox
      {...input}
      aria-label={label}
      placeholder={label}
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="while-editing"
      leading={<Icon name="search-outline" ink="quiet" />}
      focused={focused}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
    />
  );
}
