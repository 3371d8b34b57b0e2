import { expenseSchema, type Expense } from '@dohani/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { Choices } from '@/components/fields/Choices';
import { DayField } from '@/components/fields/DayField';
import { NumberField, TextField } from '@/components/fields/TextField';
import { AddOrEdit } from '@/components/forms/AddOrEdit';
import { FormScreen } from '@/components/forms/FormScreen';
import { useCheckedForm } from '@/components/forms/use-checked-form';
import { useRecordId } from '@/components/forms/use-record-id';
import type { ScreenProps } from '@/constants/screens';
import { useToday } from '@/store/hooks';
import { useDeleteExpenseMutation, useExpenseQuery, useSaveExpenseMutation } from './queries';
import { useCategories } from './use-categories';

export function ExpenseFormScreen({ route }: ScreenProps<'ExpenseForm'>) {
  const id = route.params?.id;
  return (
    <AddOrEdit
      id={id}
      query={useExpenseQuery(id ?? skipToken)}
      form={(expense) => <ExpenseForm expense={expense} />}
    />
  );
}

function ExpenseForm({ expense }: { expense?: Expense }) {
  const { t } = useTranslation();
  const form = useCheckedForm(expenseSchema, { id: useRecordId(), date: useToday(), ...expense });
  const category = form.field('category');
  const categories = useCategories();
  const [save] = useSaveExpenseMutation();
  const [remove] = useDeleteExpenseMutation();
  return (
    <FormScreen
      title={t(expense ? 'accounts.editExpense' : 'accounts.addExpense')}
      form={form}
      onSave={(valid) => save(valid).unwrap()}
      remove={
        expense && { message: t('accounts.deleteExpense'), run: () => remove(expense.id).unwrap() }
      }
    >
      <NumberField {...form.field('amount')} label={t('common.amount')} />
      <TextField
        {...category}
        value={categories.shown(category.value)}
        onChange={(typed) => category.onChange(categories.stored(typed))}
        label={t('accounts.category')}
      />
      <Choices
        {...category}
        label={t('accounts.usualCategories')}
        options={categories.usual}
        nameOf={categories.shown}
      />
      <DayField {...form.field('date')} label={t('common.date')} />
      <TextField {...form.field('note')} label={t('payments.note')} />
    </FormScreen>
  );
}
