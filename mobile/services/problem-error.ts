import { describeProblem, isProblemCode, type Problem } from '@dohani/domain';

export class ProblemError extends Error {
  /** `status` is set only when our own server refused the request. */
  constructor(
    readonly problem: Problem,
    readonly status?: number,
  ) {
    super(describeProblem(problem));
  }
}

/** Whatever was thrown, as something that the user can be told. */
export function problemOf(error: unknown): Problem {
  if (error instanceof ProblemError) return error.problem;
  const { code, details, field } = (error ?? {}) as Partial<Problem>;
  return isProblemCode(code) ? { code, details, field } : { code: 'device_error' };
}
