import { clrConstantsSchema, clrFrom, formatReading } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NumberField } from '@/components/fields/TextField';
import { FormScreen } from '@/components/forms/FormScreen';
import { useCheckedForm } from '@/components/forms/use-checked-form';
import { Columns } from '@/components/layout/Row';
import { Text } from '@/components/Text';
import { useMember } from '@/store/hooks';
import { useSaveClrConstantsMutation } from './queries';

export function ClrConstantsScreen() {
  const { t } = useTranslation();
  const { clrFatFactor, clrConstant } = useMember().business;
  const form = useCheckedForm(clrConstantsSchema, { clrFatFactor, clrConstant });
  const [save] = useSaveClrConstantsMutation();
  const typed = clrConstantsSchema.isValidSync(form.values)
    ? clrConstantsSchema.cast(form.values)
    : null;
  return (
    <FormScreen title={t('clr.title')} form={form} onSave={(constants) => save(constants).unwrap()}>
      <Text size="title" bold className="text-center">
        {t('clr.formula')}
      </Text>
      <Text size="small" tone="muted" className="text-center">
        {t('clr.hint')}
      </Text>
      <Columns>
        <NumberField {...form.field('clrFatFactor')} label={t('clr.fatFactor')} />
        <NumberField {...form.field('clrConstant')} label={t('clr.constant')} />
      </Columns>
      {typed && (
        <View className="items-center rounded-2xl bg-cream p-3">
          <Text size="small" tone="muted">
            {t('clr.example')}
          </Text>
          <Text>{`4 × (8.5 − ${typed.clrFatFactor} × 4.0 − ${typed.clrConstant})`}</Text>
          <Text
            size="heading"
            bold
            tone="plum"
          >{`${t('milk.clr')} ${formatReading(clrFrom(4, 8.5, typed))}`}</Text>
        </View>
      )}
    </FormScreen>
  );
}
