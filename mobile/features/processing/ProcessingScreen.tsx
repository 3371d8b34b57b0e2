import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { List } from '@/components/lists/List';
import { ListRow } from '@/components/lists/ListRow';
import { useGo } from '@/components/navigation/use-go';
import { fullDayText, litresText } from '@/i18n/wording';
import { useProducts } from '../products/queries';
import { useBatchesInfiniteQuery } from './queries';

export function ProcessingScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const { goodsText } = useProducts();
  return (
    <Screen title={t('processing.title')}>
      <List
        query={useBatchesInfiniteQuery()}
        add={{ label: t('processing.add'), onPress: () => go.navigate('BatchForm') }}
        empty={{
          icon: 'flame-outline',
          title: t('processing.empty'),
          hint: t('processing.emptyHint'),
        }}
        row={({ id, date, milkInL, outputs }) => (
          <ListRow
            title={goodsText(outputs)}
            subtitle={fullDayText(t, date)}
            figure={litresText(t, milkInL)}
            note={t('processing.ofMilk')}
            onPress={() => go.navigate('BatchForm', { id })}
          />
        )}
      />
    </Screen>
  );
}
