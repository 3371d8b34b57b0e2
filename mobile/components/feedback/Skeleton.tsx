import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const ROWS = [1, 2, 3, 4];

/** Still, since a shimmer takes time from the loading itself on a cheap phone. */
export function Skeleton() {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')} className="grow gap-3 p-3">
      {ROWS.map((row) => (
        <View key={row} className="h-14 rounded-2xl bg-field" />
      ))}
    </View>
  );
}
