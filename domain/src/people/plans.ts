import { object } from 'yup';
import { choiceField } from '../validation/fields.js';

export const PLANS = ['basic', 'pro'] as const;
export type Plan = (typeof PLANS)[number];

export const PLAN_LIMITS: Record<Plan, { users: number; sms: boolean }> = {
  basic: { users: 1, sms: false },
  pro: { users: 10, sms: true },
};

export const planChangeSchema = object({ plan: choiceField(PLANS) });
