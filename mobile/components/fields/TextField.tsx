import { useState } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { useMaskedInputProps } from 'react-native-mask-input';
import { LARGEST_TEXT_SCALE, useTextStyle } from '../Text';
import { Labelled, type LabelledProps } from './Labelled';

interface InputProps extends Omit<TextInputProps, 'value' | 'onChange'> {
  label: string;
  value: string | number | null | undefined;
  onChange: (text: string) => void;
}

/** The pill alone. Its label is for screen readers. */
export function TextBox({
  label,
  value,
  onChange,
  hasError,
  ...input
}: InputProps & { hasError: boolean }) {
  const [hasFocus, setHasFocus] = useState(false);
  const restingBorder = hasFocus ? 'border-ink' : 'border-field';
  return (
    <TextInput
      aria-label={label}
      value={String(value ?? '')}
      onChangeText={onChange}
      onFocus={() => setHasFocus(true)}
      onBlur={() => setHasFocus(false)}
      autoCorrect={false}
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      className={`h-[50px] rounded-full border-2 bg-field px-3.5 py-0 web:outline-none ${hasError ? 'border-bad' : restingBorder}`}
      style={useTextStyle({})}
      {...input}
    />
  );
}

type Props = InputProps & LabelledProps;

export function TextField({ hint, error, ...input }: Props) {
  return (
    <Labelled label={input.label} hint={hint} error={error}>
      <TextBox {...input} hasError={Boolean(error)} />
    </Labelled>
  );
}

export const NumberField = (props: Props) => (
  <TextField inputMode="decimal" selectTextOnFocus {...props} />
);

/** For a number that may be negative. The decimal pad has no minus key. */
export const SignedNumberField = (props: Props) => (
  <TextField
    keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'}
    selectTextOnFocus
    {...props}
  />
);

// The fifth place takes anything: a fixed 0 would turn a mistyped code into a valid one.
const IFSC_MASK = [...Array<RegExp>(4).fill(/[a-z]/i), ...Array<RegExp>(7).fill(/[a-z\d]/i)];

export function IfscField({ value, onChange, ...props }: Props) {
  const masked = useMaskedInputProps({
    value: String(value ?? ''),
    mask: IFSC_MASK,
    onChangeText: (text) => onChange(text.toUpperCase()),
  });
  return (
    <TextField
      {...props}
      autoCapitalize="characters"
      value={masked.value}
      onChange={masked.onChangeText}
    />
  );
}
