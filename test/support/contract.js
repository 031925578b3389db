import assert from 'node:assert/strict';
import Ajv from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';

const ajv = addFormats(new Ajv({ strict: false }));

const patternOf = path => new RegExp(`^${path.replace(/\{\w+\}/g, '[^/]+')}$`);

/**
 * Gives a check that holds an answer to the OpenAPI document. Every test's calls go through it.
 * The document allows no undeclared field, so one that leaks fails too.
 */
export const contractOf = ({ paths, components }) => {
  const operationFor = (method, path) =>
    Object.entries(paths).find(
      ([template, item]) => item[method] && patternOf(template).test(path),
    )?.[1][method];

  return (method, path, { status, body }) => {
    const operation = operationFor(method.toLowerCase(), path.split('?')[0]);
    // What is left are /dev/ and the browser app.
    if (status < 400 && !operation) return;
    const response = status < 400 ? operation.responses[status] : components.responses.Refusal;
    assert.ok(response, `${method} ${path} gave the undeclared status ${status}`);
    const schema = response.content?.['application/json']?.schema;
    if (schema && !ajv.validate(schema, body)) {
      assert.fail(`${method} ${path} broke its contract: ${JSON.stringify(ajv.errors)}`);
    }
  };
};
