import type { Account } from '@dohani/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const accountSlice = createSlice({
  name: 'account',
  initialState: null as Account | null,
  reducers: { accountChanged: (_, { payload }: PayloadAction<Account | null>) => payload },
});
