import { BILL_LAYOUTS, type BillLayout } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { PickerField } from '@/components/fields/PickerField';
import { NumberField } from '@/components/fields/TextField';
import type { FieldProps } from '@/components/fields/Labelled';
import { Columns } from '@/components/layout/Row';
import { Text } from '@/components/Text';

type Field<Value> = Omit<FieldProps<Value>, 'label'>;

interface Props {
  layout: Field<BillLayout>;
  headLoad: Field<string | number>;
  otherCharges: Field<string | number>;
}

export function BillTermsFields({ layout, headLoad, otherCharges }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <PickerField
        {...layout}
        label={t('bills.layout')}
        options={BILL_LAYOUTS.map((value) => ({
          value,
          code: value,
          label: t(`bills.layouts.layout${value}`),
        }))}
      />
      <Columns>
        <NumberField {...headLoad} label={t('bills.headLoad')} />
        <NumberField {...otherCharges} label={t('bills.otherCharges')} />
      </Columns>
      <Text size="small" tone="muted" className="px-1">
        {t('bills.chargesHint')}
      </Text>
    </>
  );
}
