import * as z from 'zod';
import { errorSchema } from './errors.js';

const jsonSchema = (schema, io) => {
  const { $schema, ...described } = z.toJSONSchema(schema, { io });
  return described;
};

const asJson = schema => ({ 'application/json': { schema } });

const parametersIn = (place, schema) => {
  if (!schema) return [];
  const { properties, required = [] } = jsonSchema(schema, 'input');
  return Object.entries(properties).map(([name, described]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: described,
  }));
};

const pathParameters = path =>
  [...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string' },
  }));

const describePart = part =>
  part === 'file'
    ? { type: 'string', contentMediaType: 'application/octet-stream' }
    : jsonSchema(part, 'input');

const requestBodyOf = ({ body, multipart }) => {
  if (body) {
    const schema = jsonSchema(body, 'input');
    return { required: Boolean(schema.required), content: asJson(schema) };
  }
  if (!multipart) return undefined;
  const properties = Object.fromEntries(
    Object.entries(multipart).map(([name, part]) => [name, describePart(part)]),
  );
  return {
    required: true,
    content: { 'multipart/form-data': { schema: { type: 'object', properties } } },
  };
};

const contentOf = shape =>
  typeof shape === 'string' ? { [shape]: {} } : asJson(jsonSchema(shape, 'output'));

const AUDIENCES = {
  anyone: 'anyone',
  signedIn: 'any signed-in account, with or without a profile',
};

const operationOf = route => {
  const { path, summary, access, answer } = route;
  const success = { description: 'Success', content: answer.shape && contentOf(answer.shape) };
  return {
    tags: [path.split('/')[1]],
    summary,
    description: `Open to: ${AUDIENCES[access] ?? access.join(', ')}.`,
    security: access === 'anyone' ? [] : [{ accessToken: [] }],
    parameters: [
      ...pathParameters(path),
      ...parametersIn('query', route.query),
      ...parametersIn('header', route.headers),
    ],
    requestBody: requestBodyOf(route),
    responses: {
      ...Object.fromEntries([answer.status].flat().map(status => [status, success])),
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
};

/** The OpenAPI document of the routes that listRoutes gives. */
export const describeApi = routes => {
  const paths = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operationOf(route) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Alento', version: '1' },
    paths,
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      responses: {
        Refusal: { description: 'A refusal or a failure', content: contentOf(errorSchema) },
      },
    },
  };
};
