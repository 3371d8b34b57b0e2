import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { problemText } from '@/i18n/wording';
import { problemOf } from '@/services/problem-error';
import { Button } from '../buttons/Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

export interface Query<Data> {
  /** Null when what was asked for does not exist. */
  currentData?: Data | null;
  error?: unknown;
  refetch: () => unknown;
}

interface Props<Data> {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, or its loading or failed state. */
export function Loaded<Data>({ query, children }: Props<Data>) {
  const { t } = useTranslation();
  const { currentData, error, refetch } = query;
  if (!error && currentData) return children(currentData);
  if (!error && currentData === undefined) return <Skeleton />;

  const problem = problemOf(error ?? { code: 'not_found' });
  if (problem.code === 'not_found' || problem.code === 'not_an_id') {
    return <EmptyState icon="search-outline" title={t('problems.not_found')} />;
  }
  return (
    <EmptyState
      icon={problem.code === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t('common.couldNotLoad')}
      hint={problemText(t, problem)}
    >
      <Button look="outline" label={t('common.retry')} onPress={refetch} />
    </EmptyState>
  );
}
