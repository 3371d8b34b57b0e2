import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import type { Action } from '../buttons/use-action';
import { matchesSearch, SearchField } from '../fields/SearchField';
import { Icon } from '../Icon';
import { ListRow, type ListRowProps } from '../lists/ListRow';
import { Text } from '../Text';
import { useSheet } from './sheets';

export interface Option<Value> extends Pick<ListRowProps, 'subtitle' | 'code' | 'icon'> {
  value: Value;
  label: string;
}

const LONGEST_WITHOUT_SEARCH = 7;

/** Asks for one of some options. A long list can be searched. */
export function useChoose() {
  const openSheet = useSheet();
  return <Value,>(title: string, options: Option<Value>[], chosen?: NoInfer<Value>) =>
    openSheet<Value>(title, (close) => (
      <Options options={options} chosen={chosen} onChoose={close} />
    ));
}

/** Offers actions and runs the one that is picked. A false in the list is left out. */
export function useMenu() {
  const choose = useChoose();
  return async (title: string, actions: (Option<Action> | false)[]) => {
    const action = await choose(
      title,
      actions.filter((each) => each !== false),
    );
    await action?.();
  };
}

interface Props<Value> {
  options: Option<Value>[];
  chosen: Value | undefined;
  onChoose: (value: Value) => void;
}

function Options<Value>({ options, chosen, onChoose }: Props<Value>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const isLong = options.length > LONGEST_WITHOUT_SEARCH;
  return (
    <View className={`shrink pb-2 ${isLong ? 'h-[520px]' : ''}`}>
      {isLong && <SearchField label={t('common.search')} value={search} onChange={setSearch} />}
      <FlatList
        data={options.filter((option) =>
          matchesSearch(search, option.label, option.subtitle, option.code),
        )}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <Text tone="muted" className="p-6 text-center">
            {t(search ? 'common.noMatch' : 'common.noOptions')}
          </Text>
        }
        renderItem={({ item: { value, label, ...row } }) => (
          <ListRow
            {...row}
            title={label}
            end={value === chosen && <Icon name="checkmark" />}
            onPress={() => onChoose(value)}
          />
        )}
      />
    </View>
  );
}
