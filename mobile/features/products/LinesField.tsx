import type { TradeLine } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { RoundButton } from '@/components/buttons/RoundButton';
import { useChoose } from '@/components/dialogs/use-choose';
import { Notice } from '@/components/feedback/Notice';
import { NumberField } from '@/components/fields/TextField';
import type { Typed } from '@/components/forms/use-checked-form';
import { Columns, Row } from '@/components/layout/Row';
import { useGo } from '@/components/navigation/use-go';
import { Text } from '@/components/Text';
import { useProducts } from './queries';

type Line = Typed<TradeLine>;

interface Props {
  value: Line[] | undefined;
  onChange: (lines: Line[]) => void;
  error?: string;
  /** The error for a path within the lines, such as `0.qty`. */
  errorAt: (path: string) => string | undefined;
  /** A sale starts from the product's price. A purchase has its own. */
  prices?: 'listed' | 'typed';
  warningFor?: (productId: string) => string | undefined;
}

/** Products with their quantities, for a sale, a purchase or a batch. */
export function LinesField({
  value: lines = [],
  onChange,
  error,
  errorAt,
  prices,
  warningFor,
}: Props) {
  const { t } = useTranslation();
  const go = useGo();
  const choose = useChoose();
  const products = useProducts();

  async function add() {
    if (products.options().length === 0) return go.navigate('ProductForm');
    const product = products.find(await choose(t('products.product'), products.options()));
    if (product)
      onChange([
        ...lines,
        { productId: product.id, qty: 1, ...(prices === 'listed' && { price: product.price }) },
      ]);
  }

  function drawLine(line: Line, index: number) {
    const name = products.nameOf(line.productId);
    const warning = line.productId && warningFor?.(line.productId);
    const field = (part: 'qty' | 'price') => ({
      value: line[part],
      error: errorAt(`${index}.${part}`),
      onChange: (text: string) =>
        onChange(lines.map((each, place) => (place === index ? { ...each, [part]: text } : each))),
    });
    return (
      <View key={index} className="gap-1 rounded-2xl border border-line p-2">
        <Row>
          <Text bold className="flex-1 px-1">
            {name}
          </Text>
          <RoundButton
            icon="close"
            label={t('sales.removeLine', { name })}
            onPress={() => onChange(lines.filter((_, place) => place !== index))}
          />
        </Row>
        <Columns>
          <NumberField
            {...field('qty')}
            label={`${t('sales.quantity')} (${products.unitOf(line.productId)})`}
          />
          {prices && <NumberField {...field('price')} label={t('sales.price')} />}
        </Columns>
        {warning ? <Notice text={warning} /> : null}
      </View>
    );
  }

  return (
    <>
      {lines.map(drawLine)}
      <Button look="outline" icon="add" label={t('sales.addLine')} onPress={add} />
      {error ? (
        <Text role="alert" size="small" tone="bad" className="px-1">
          {error}
        </Text>
      ) : null}
    </>
  );
}
