import { routeSchema, type Route } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/buttons/Button';
import { RoundButton } from '@/components/buttons/RoundButton';
import { useChoose } from '@/components/dialogs/use-choose';
import { oneOf } from '@/components/feedback/one-of';
import { Labelled, type FieldProps } from '@/components/fields/Labelled';
import { TextField } from '@/components/fields/TextField';
import { AddOrEdit } from '@/components/forms/AddOrEdit';
import { FormScreen } from '@/components/forms/FormScreen';
import { useCheckedForm } from '@/components/forms/use-checked-form';
import { useRecordId } from '@/components/forms/use-record-id';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/Text';
import type { ScreenProps } from '@/constants/screens';
import { useParties } from '../parties/queries';
import { useDeleteRouteMutation, useRoutesQuery, useSaveRouteMutation } from './queries';

export function RouteFormScreen({ route: { params } }: ScreenProps<'RouteForm'>) {
  return (
    <AddOrEdit
      id={params?.id}
      query={oneOf(useRoutesQuery(), params?.id)}
      form={(route) => <RouteForm route={route} />}
    />
  );
}

function RouteForm({ route }: { route?: Route }) {
  const { t } = useTranslation();
  const form = useCheckedForm(routeSchema, { id: useRecordId(), stopOrder: [], ...route });
  const [save] = useSaveRouteMutation();
  const [remove] = useDeleteRouteMutation();
  return (
    <FormScreen
      title={t(route ? 'delivery.editRoute' : 'delivery.addRoute')}
      form={form}
      onSave={(valid) => save(valid).unwrap()}
      remove={route && { message: t('delivery.deleteRoute'), run: () => remove(route.id).unwrap() }}
    >
      <TextField {...form.field('name')} label={t('common.name')} autoCapitalize="words" />
      <StopsField {...form.field('stopOrder')} label={t('delivery.routeHint')} />
    </FormScreen>
  );
}

function StopsField({ value, onChange, ...labelled }: FieldProps<string[]>) {
  const { t } = useTranslation();
  const choose = useChoose();
  const customers = useParties('customer');
  const routes = useRoutesQuery().data?.items;
  const stops = value ?? [];
  const without = (id: string) => stops.filter((stop) => stop !== id);

  async function add() {
    const id = await choose(
      t('delivery.addStop'),
      customers
        .options()
        .filter((option) => !stops.includes(option.value))
        .map((option) => {
          const route = routes?.find(({ stopOrder }) => stopOrder.includes(option.value))?.name;
          return { ...option, subtitle: route && t('delivery.nowOn', { route }) };
        }),
    );
    if (id) onChange([...stops, id]);
  }

  function moveTo(id: string, place: number) {
    const others = without(id);
    onChange([...others.slice(0, place), id, ...others.slice(place)]);
  }

  return (
    <Labelled {...labelled}>
      {stops.map((id, index) => (
        <Row key={id}>
          <Text
            bold
            numberOfLines={2}
            className="flex-1 px-1"
          >{`${index + 1}. ${customers.nameOf(id)}`}</Text>
          <RoundButton
            icon="arrow-up"
            label={t('delivery.moveUp', { name: customers.nameOf(id) })}
            disabled={index === 0}
            onPress={() => moveTo(id, index - 1)}
          />
          <RoundButton
            icon="close"
            label={t('sales.removeLine', { name: customers.nameOf(id) })}
            onPress={() => onChange(without(id))}
          />
        </Row>
      ))}
      <Button look="outline" icon="add" label={t('delivery.addStop')} onPress={add} />
    </Labelled>
  );
}
