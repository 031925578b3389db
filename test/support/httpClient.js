import assert from 'node:assert/strict';

const bodyOf = async response => {
  const type = response.headers.get('content-type') ?? '';
  if (type.includes('json')) return response.json();
  return type.startsWith('text/') ? response.text() : Buffer.from(await response.arrayBuffer());
};

/** Each method takes `(path, body, headers)` and gives `{ status, headers, body }`. */
export const httpClient = (url, accessToken, inspect) => {
  const call = method => async (path, body, headers) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...headers,
      },
    });
    const answer = {
      status: response.status,
      headers: response.headers,
      body: await bodyOf(response),
    };
    inspect?.(method, path, answer);
    return answer;
  };
  return {
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
};

/** The body of a call that must succeed. */
export const ok = async call => {
  const { status, body } = await call;
  assert.ok(status < 300, `Expected success, got ${status}: ${JSON.stringify(body)}`);
  return body;
};

/** The error of a call that must be refused with this status and code. */
export const refused = async (call, status, code) => {
  const answer = await call;
  assert.deepEqual([answer.status, answer.body.error?.code], [status, code]);
  return answer.body.error;
};
