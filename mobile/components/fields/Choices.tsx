import { Pressable, View } from 'react-native';
import { Text } from '../Text';
import { Labelled, type FieldProps } from './Labelled';

interface Props<Value> extends FieldProps<NoInfer<Value>> {
  options: readonly Value[];
  nameOf: (option: NoInfer<Value>) => string;
}

/** A few options, all in view. The label is for screen readers only. */
export function Choices<Value extends string | number>({
  label,
  options,
  nameOf,
  value,
  onChange,
}: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => (
        <Pressable
          key={option}
          role="radio"
          aria-label={nameOf(option)}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          className={`min-h-12 grow items-center justify-center rounded-full px-3 active:opacity-70 ${option === value ? 'bg-butter' : 'bg-field'}`}
        >
          <Text size="small" bold tone={option === value ? 'soot' : 'ink'}>
            {nameOf(option)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

export function ChoiceField<Value extends string | number>(props: Props<Value>) {
  return (
    <Labelled {...props}>
      <Choices {...props} />
    </Labelled>
  );
}
