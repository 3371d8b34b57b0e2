import { withLatinDigits } from '@dohani/domain';
import { TextInput, View } from 'react-native';
import { Icon } from '../Icon';
import { LARGEST_TEXT_SCALE, useTextStyle } from '../Text';
import { usePalette } from '../theme';

const comparable = (text: string) => withLatinDigits(text).normalize().toLowerCase();

export function matchesSearch(
  search: string,
  ...texts: (string | number | null | undefined)[]
): boolean {
  const searched = comparable(texts.join(' '));
  return comparable(search)
    .split(/\s+/)
    .every((word) => searched.includes(word));
}

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ label, value, onChange }: Props) {
  return (
    <View className="mx-3 mb-1 flex-row items-center gap-2 rounded-full bg-field px-4">
      <Icon name="search-outline" size={20} tone="muted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={usePalette().muted}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
        className="h-12 min-w-0 flex-1 p-0 web:outline-none"
        style={useTextStyle({})}
      />
    </View>
  );
}
