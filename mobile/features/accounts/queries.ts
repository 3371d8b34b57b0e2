import type {
  CategoryTotal,
  Expense,
  Page,
  Period,
  RemindedDue,
  ReminderRequest,
  SmsLog,
} from '@dohani/domain';
import { deleting, paging, reading, saving, serverData, writing } from '@/store/server-data';

export const {
  useExpensesInfiniteQuery,
  useExpenseQuery,
  useExpenseTotalsQuery,
  useSaveExpenseMutation,
  useDeleteExpenseMutation,
  useDuesQuery,
  useRemindMutation,
} = serverData.injectEndpoints({
  endpoints: (build) => ({
    expenses: build.infiniteQuery<Page<Expense>, Period, string>(paging('/expenses')),
    expense: build.query<Expense, string>(reading((id) => ({ url: `/expenses/${id}` }))),
    expenseTotals: build.query<Page<CategoryTotal>, Period>(
      reading((params) => ({ url: '/reports/expenses', params })),
    ),
    saveExpense: build.mutation<Expense, Expense>(saving('/expenses')),
    deleteExpense: build.mutation<unknown, string>(deleting('/expenses')),
    dues: build.query<Page<RemindedDue>, void>(reading(() => ({ url: '/dues' }))),
    remind: build.mutation<SmsLog, ReminderRequest>(
      writing((data) => ({ method: 'POST', url: '/reminders/sms', data })),
    ),
  }),
});
