import assert from 'node:assert/strict';
import { createRouter } from '../../server/app.js';
import { listRoutes } from '../../server/http/contract.js';

const patternOf = path => new RegExp(`^${path.replace(/:\w+/g, '[^/]+')}$`);

/** Gives a check that holds every answer in the tests to what its route declares. */
export const contractOf = services => {
  const routes = listRoutes(createRouter(services));
  return (method, path, { status, body }) => {
    const call = `${method} ${path}`;
    if (status >= 400) {
      assert.equal(typeof body.error?.code, 'string', `${call} broke the error shape`);
      assert.equal(typeof body.error.message, 'string', `${call} broke the error shape`);
      return;
    }
    const route = routes.find(
      known => known.method === method && patternOf(known.path).test(path.split('?')[0]),
    );
    if (!route || typeof route.answer.shape === 'string') return;
    assert.equal(status, route.answer.status, `${call} gave an undeclared status`);
    // Parsing drops undeclared fields, so a field that leaks makes the two differ.
    if (route.answer.shape) assert.deepEqual(body, route.answer.shape.parse(body));
  };
};
