import { SHIFTS } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { FilterChip } from '@/components/fields/FilterChip';
import { PeriodChip } from '@/components/fields/PeriodChip';
import { milkmanOption, useMilkmenQuery } from '../milkmen/queries';
import type { RegisterFilter } from './register-sql';

interface Props {
  filter: RegisterFilter;
  onChange: (filter: RegisterFilter) => void;
}

const FLAGS = ['rateOverridden', 'corrected'] as const;

export function RegisterFilters({ filter, onChange }: Props) {
  const { t } = useTranslation();
  const milkmen = useMilkmenQuery().data ?? [];
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-1.5"
    >
      <PeriodChip value={filter} onChange={({ from, to }) => onChange({ ...filter, from, to })} />
      <FilterChip
        label={t('milk.shiftLabel')}
        options={SHIFTS.map((value) => ({ value, label: t(`milk.shift.${value}`) }))}
        value={filter.shift}
        onChange={(shift) => onChange({ ...filter, shift })}
      />
      <FilterChip
        label={t('milk.milkman')}
        options={milkmen.map(milkmanOption)}
        value={filter.milkmanId}
        onChange={(milkmanId) => onChange({ ...filter, milkmanId })}
      />
      <FilterChip
        label={t('register.show')}
        options={FLAGS.map((value) => ({ value, label: t(`register.only.${value}`) }))}
        value={filter.only}
        onChange={(only) => onChange({ ...filter, only })}
      />
    </ScrollView>
  );
}
