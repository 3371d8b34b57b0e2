import type { Problem, ProblemCode } from '../../problems/problem.js';

/** Stops the reading from any step. `readChartFile` turns it into an answer. */
export class FileRefusal extends Error {
  readonly problem: Problem;

  constructor(code: ProblemCode, details?: Problem['details']) {
    super(code);
    this.problem = { code, details };
  }
}

const LONGEST_QUOTE = 60;

export function refusalAt({ line, text }: { line: number; text: string }, code: ProblemCode) {
  return new FileRefusal(code, { line, text: text.slice(0, LONGEST_QUOTE) });
}
