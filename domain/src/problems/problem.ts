import { billingProblems } from '../billing/problems.js';
import { chartFileProblems } from '../chart-files/problems.js';
import { peopleProblems } from '../people/problems.js';
import { salesProblems } from '../sales/problems.js';
import { generalProblems } from './general.js';

/** Every reason for refusing a field, a file or a request, by code, in English. */
export const PROBLEMS = {
  ...generalProblems,
  ...peopleProblems,
  ...chartFileProblems,
  ...billingProblems,
  ...salesProblems,
};

export type ProblemCode = keyof typeof PROBLEMS;

export interface Problem {
  code: ProblemCode;
  /** Values for the `{{placeholders}}` in the sentence. */
  details?: Record<string, string | number>;
  field?: string;
}

/** The body of every HTTP error. */
export interface ErrorBody extends Problem {
  message: string;
}

export function isProblemCode(code: unknown): code is ProblemCode {
  return typeof code === 'string' && Object.hasOwn(PROBLEMS, code);
}

/** A schema's message is a problem code. Writing it through here lets the compiler check it. */
export function problem(code: ProblemCode): string {
  return code;
}

export function describeProblem({ code, details = {}, field }: Problem): string {
  const sentence = PROBLEMS[code].replace(/{{(\w+)}}/g, (_, name: string) => `${details[name]}`);
  return field ? `${field}: ${sentence}` : sentence;
}
