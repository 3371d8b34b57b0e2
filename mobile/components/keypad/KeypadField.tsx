import { memo, useLayoutEffect, useRef } from 'react';
import { TextInput, View } from 'react-native';
import type { Colour } from '@/constants/colours';
import { Icon, type IconName } from '../Icon';
import { LARGEST_TEXT_SCALE, Text, useTextStyle } from '../Text';
import { usePalette } from '../theme';
import { useStableHandler } from '../use-stable-handler';

interface Props {
  label: string;
  text: string;
  placeholder?: string;
  isActive: boolean;
  /** False while a sheet or another screen is in front, and must keep the cursor. */
  takesFocus?: boolean;
  hasError?: boolean;
  tone?: Colour;
  icon?: IconName;
  onActivate?: () => void;
  onEdit: (text: string) => void;
  onEnter: () => void;
}

/** A real text input with the system keyboard held back, so screen readers and real keyboards work. */
export function KeypadField({ onActivate, onEdit, onEnter, ...look }: Props) {
  // With steady handlers, a key press redraws only the field that it changed.
  return (
    <Field
      {...look}
      onActivate={useStableHandler(() => onActivate?.())}
      onEdit={useStableHandler(onEdit)}
      onEnter={useStableHandler(onEnter)}
    />
  );
}

const Field = memo(function Field({
  label,
  text,
  placeholder,
  isActive,
  takesFocus = true,
  hasError,
  tone,
  icon,
  onActivate,
  onEdit,
  onEnter,
}: Props) {
  const input = useRef<TextInput>(null);
  // The cursor moves before the next key can arrive, and comes back after a tap on the keypad.
  useLayoutEffect(() => {
    if (isActive && takesFocus) input.current?.focus();
  }, [isActive, takesFocus, text]);

  const resting = isActive ? 'border-ink bg-surface' : 'border-field bg-field';
  return (
    <View
      className={`h-[54px] rounded-2xl border-2 ${hasError ? 'border-bad bg-surface' : resting}`}
    >
      <View aria-hidden className="absolute left-2.5 top-0.5 flex-row items-center gap-1">
        <Text size="label" tone={hasError ? 'bad' : 'muted'} numberOfLines={1}>
          {label}
        </Text>
        {icon && <Icon name={icon} size={11} tone="muted" />}
      </View>
      <TextInput
        ref={input}
        aria-label={label}
        value={text}
        placeholder={placeholder}
        placeholderTextColor={usePalette().muted}
        onChangeText={onEdit}
        onFocus={() => !isActive && onActivate?.()}
        onSubmitEditing={onEnter}
        selection={{ start: text.length, end: text.length }}
        inputMode="none"
        showSoftInputOnFocus={false}
        submitBehavior="submit"
        blurOnSubmit={false}
        autoComplete="off"
        autoCorrect={false}
        contextMenuHidden
        maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
        className="h-full w-full px-2.5 pb-0 pt-[18px] web:outline-none"
        style={useTextStyle({ size: 'figure', bold: true, tone })}
      />
    </View>
  );
});
