import { object, type InferType } from 'yup';
import { choiceField, decimalField, flagField, idField, nameField } from '../validation/fields.js';

export const UNITS = ['L', 'kg', 'pc'] as const;

export const quantityField = () =>
  decimalField(3, { min: 0.001, max: 99_999 }, 'quantity_out_of_range');
export const priceField = () => decimalField(2, { min: 0, max: 99_999 }, 'price_out_of_range');
export const stockField = () =>
  decimalField(3, { min: -9_999_999, max: 9_999_999 }, 'stock_out_of_range');

export const productSchema = object({
  id: idField(),
  name: nameField(),
  unit: choiceField(UNITS),
  price: priceField(),
  /** Only a new product's is taken. After that it follows trade, or is set by a count. */
  stock: stockField()
    .transform((stock: unknown) => stock ?? 0)
    .default(0),
  active: flagField(true),
});
export type ProductWrite = InferType<typeof productSchema>;

export interface Product extends ProductWrite {
  deletedAt: string | null;
}

export const stockCountSchema = object({
  id: idField(),
  productId: idField(),
  stock: stockField(),
});
export type StockCount = InferType<typeof stockCountSchema>;
