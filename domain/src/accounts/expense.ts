import { object, type InferType } from 'yup';
import { amountField, dayField, idField, nameField, noteField } from '../validation/fields.js';

export const expenseSchema = object({
  id: idField(),
  date: dayField(),
  category: nameField(),
  amount: amountField(),
  note: noteField(),
});
export type Expense = InferType<typeof expenseSchema>;

export type CategoryTotal = Pick<Expense, 'category' | 'amount'>;
