import ContentLoader, { Rect } from 'react-content-loader/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePalette } from '../theme';

const ROW_TOPS = [0, 68, 136, 204];

export function Skeleton() {
  const { t } = useTranslation();
  const { field } = usePalette();
  return (
    <View role="progressbar" aria-label={t('common.loading')} className="grow p-3">
      {/* Still, since a shimmer takes time from the loading itself on a cheap phone. */}
      <ContentLoader
        animate={false}
        width="100%"
        height={260}
        backgroundColor={field}
        foregroundColor={field}
      >
        {ROW_TOPS.map((top) => (
          <Rect key={top} y={top} rx={16} width="100%" height={56} />
        ))}
      </ContentLoader>
    </View>
  );
}
