import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, SwaggerModule, type SchemaObject } from '@nestjs/swagger';
import type { SchemaFieldDescription } from 'yup';

const ERROR: SchemaObject = {
  type: 'object',
  required: ['code', 'message'],
  properties: {
    code: { type: 'string' },
    message: { type: 'string' },
    field: { type: 'string' },
    details: { type: 'object' },
  },
};

export function serveOpenApi(app: INestApplication): void {
  const about = new DocumentBuilder()
    .setTitle('Dohani')
    .setVersion('1')
    .addBearerAuth()
    .addGlobalResponse({ status: '4XX', description: 'A refusal', schema: ERROR })
    .build();
  SwaggerModule.setup('openapi', app, () => SwaggerModule.createDocument(app, about), {
    ui: false,
    raw: ['json'],
    jsonDocumentUrl: 'openapi.json',
  });
}

const isRequired = (field: SchemaFieldDescription) =>
  'optional' in field && !field.optional && field.default === undefined;

/** Describes a route's input from the yup schema that checks it. */
export function jsonSchemaOf(field: SchemaFieldDescription): SchemaObject {
  if ('fields' in field) {
    const fields = Object.entries(field.fields);
    const required = fields.filter(([, each]) => isRequired(each)).map(([name]) => name);
    const properties = Object.fromEntries(fields.map(([name, each]) => [name, jsonSchemaOf(each)]));
    return { type: 'object', properties, ...(required.length > 0 && { required }) };
  }
  if (field.type === 'array') {
    const [item] = 'innerType' in field ? [field.innerType].flat() : [];
    return { type: 'array', items: item ? jsonSchemaOf(item) : {} };
  }
  if (!('oneOf' in field) || field.type === 'mixed') return {};
  return {
    type: field.type,
    default: field.default,
    ...(field.nullable && { nullable: true }),
    ...(field.oneOf.length > 0 && { enum: field.oneOf }),
  };
}
