import { idField, isProblemCode } from '@dohani/domain';
import { createParamDecorator } from '@nestjs/common';
import { ApiBody, ApiParam, ApiQuery } from '@nestjs/swagger';
import type { Request } from 'express';
import { object, ValidationError, type AnyObjectSchema, type InferType } from 'yup';
import { jsonSchemaOf } from './open-api.js';
import { Refusal } from './refusal.js';

/** Checks and tidies input. Unknown keys, such as a `businessId`, are dropped. */
export function validated<Schema extends AnyObjectSchema>(
  schema: Schema,
  input: unknown,
): InferType<Schema> {
  try {
    return schema.validateSync(input ?? {}, { stripUnknown: true });
  } catch (error) {
    // Yup throws a TypeError for a value that cannot even be made text, such as {"toString": 1}.
    if (!(error instanceof ValidationError)) throw new Refusal(400, 'bad_request');
    const code = isProblemCode(error.message) ? error.message : 'wrong_type';
    throw new Refusal(400, code, { field: error.path || 'body' });
  }
}

const FromRequest = createParamDecorator(
  ({ read }: { read: (request: Request) => unknown }, context) =>
    read(context.switchToHttp().getRequest()),
);

/** A handler's parameter that is read from the request and described in OpenAPI. */
function described(
  read: (request: Request) => unknown,
  descriptions: MethodDecorator[],
): ParameterDecorator {
  return (controller, method = '', index) => {
    FromRequest({ read })(controller, method, index);
    const handler = Object.getOwnPropertyDescriptor(controller, method) ?? {};
    descriptions.forEach((describe) => describe(controller, method, handler));
  };
}

const idSchema = object({ id: idField() });
const idInPath = () => ApiParam({ name: 'id', schema: { type: 'string', format: 'uuid' } });
const bodyOf = (schema: AnyObjectSchema) => ApiBody({ schema: jsonSchemaOf(schema.describe()) });

export const PathId = () =>
  described((request) => validated(idSchema, { ...request.params }).id, [idInPath()]);

export const ValidBody = (schema: AnyObjectSchema) =>
  described((request) => validated(schema, request.body), [bodyOf(schema)]);

/** The body of a PUT, with the id from its path. */
export const ValidRecord = (schema: AnyObjectSchema) =>
  described(
    (request) => validated(schema, { ...request.body, id: request.params.id }),
    [idInPath(), bodyOf(schema)],
  );

export function ValidQuery(schema: AnyObjectSchema) {
  const { properties = {}, required = [] } = jsonSchemaOf(schema.describe());
  const parameters = Object.entries(properties).map(([name, field]) =>
    ApiQuery({ name, schema: field, required: required.includes(name) }),
  );
  return described((request) => validated(schema, { ...request.query }), parameters);
}
