import { describeProblem, type ErrorBody, type Problem, type ProblemCode } from '@dohani/domain';

/** An expected "no". The error filter answers it as `{code, message}`. */
export class Refusal extends Error {
  readonly body: ErrorBody;

  constructor(
    readonly status: number,
    code: ProblemCode,
    about: Omit<Problem, 'code'> = {},
  ) {
    super(describeProblem({ code, ...about }));
    this.body = { code, message: this.message, ...about };
  }
}

export function found<Row extends object>(row: Row | null | undefined): Row {
  if (!row) throw new Refusal(404, 'not_found');
  return row;
}

export function notDeleted<Row extends { deletedAt: string | null }>(
  row: Row | null | undefined,
): Row {
  return found(row?.deletedAt ? null : row);
}
