import type { Milkman } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import type { Option } from '@/components/dialogs/use-choose';
import { dotted } from '@/i18n/wording';
import { selectRecords } from '@/services/database/records';
import { deviceData } from '@/store/device-data';

export const { useMilkmenQuery } = deviceData.injectEndpoints({
  endpoints: (build) => ({
    milkmen: build.query<Milkman[], void>({
      providesTags: ['milkmen'],
      query: () => (sql) =>
        selectRecords(
          sql,
          'milkmen',
          "WHERE record ->> 'deletedAt' IS NULL ORDER BY record ->> 'code' NULLS LAST, rowid",
        ),
    }),
  }),
});

/** Gives the name and code of a milkman, as a list row shows them. */
export function useMilkmanLabel() {
  const { t } = useTranslation();
  const { data: milkmen } = useMilkmenQuery();
  return (id: string) => {
    const milkman = milkmen?.find((each) => each.id === id);
    return {
      title: milkman?.name ?? (milkmen ? t('milkmen.unknown') : ''),
      code: milkman?.code,
      icon: 'time-outline' as const,
    };
  };
}

export const milkmanOption = ({ id, name, code, address, phone }: Milkman): Option<string> => ({
  value: id,
  label: name,
  code,
  icon: 'time-outline',
  subtitle: dotted(address, phone),
});
