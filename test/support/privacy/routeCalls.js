import { createRouter } from '../../../server/app.js';
import { listRoutes } from '../../../server/http/contract.js';

/** Every registered route, with a `name` such as 'GET /mood'. */
export const routesOf = ({ services }) =>
  listRoutes(createRouter(services)).map(route => ({
    ...route,
    name: `${route.method} ${route.path}`,
  }));

export const takesBody = route => Boolean(route.body ?? route.multipart);

const textsOf = fields =>
  Object.entries(fields?.constructor === Object ? fields : {})
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, typeof value === 'string' ? value : JSON.stringify(value)]);

const formOf = ({ multipart }, fields) => {
  const form = new FormData();
  for (const [name, text] of textsOf(fields)) {
    form.append(name, multipart[name] === 'file' ? new Blob([text]) : text);
  }
  return form;
};

// Node itself refuses a much longer address, before any route sees it.
const LONGEST_PARAMETER = 1500;

const searchOf = query =>
  new URLSearchParams(
    textsOf(query).map(([name, text]) => [name, text.slice(0, LONGEST_PARAMETER)]),
  );

export const callRoute = (route, { as, id, query, body, form }) =>
  as[route.method.toLowerCase()](
    `${route.path.replace(/:\w+/, id)}?${searchOf(query)}`,
    route.multipart ? formOf(route, form) : body,
  );
