import type { AnyObjectSchema, InferType } from 'yup';
import type { Problem } from '../problems/problem.js';

/**
 * Adds rules that span several fields. Yup runs an object's own tests before its fields' tests,
 * so this holds them back until the fields are valid and the rules can trust their types.
 */
export function wholeRecordRules<Fields extends AnyObjectSchema>(
  fields: Fields,
  findProblem: (record: InferType<Fields>) => Problem | null,
): Fields {
  return fields.test('whole-record', (record: InferType<Fields>, context) => {
    const found = fields.isValidSync(record, { strict: true }) ? findProblem(record) : null;
    return found ? context.createError({ path: found.field, message: found.code }) : true;
  });
}
