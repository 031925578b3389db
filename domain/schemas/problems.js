const PROBLEM_CODE = /^[a-z_]+(:\d+)?$/;

const TOO_SMALL = { string: 'too_short', array: 'too_few' };
const TOO_BIG = { string: 'too_long', array: 'too_many' };

const isMissing = input => input === undefined || input === null || input === '';

const problemOf = issue => {
  if (PROBLEM_CODE.test(issue.message)) return issue.message;
  if (isMissing(issue.input)) return 'required';
  if (issue.code === 'too_small')
    return `${TOO_SMALL[issue.origin] ?? 'too_small'}:${issue.minimum}`;
  if (issue.code === 'too_big') return `${TOO_BIG[issue.origin] ?? 'too_large'}:${issue.maximum}`;
  return 'invalid';
};

/**
 * Gives `{ data }`, or `{ problems }` with the first problem of each field, as in
 * `{ 'blocks.0.endTime': 'invalid_time', bio: 'too_long:2000' }`. The API sends these as `fields`,
 * and forms translate them.
 */
export const check = (schema, input) => {
  const { data, error } = schema.safeParse(input, { reportInput: true });
  if (!error) return { data };
  const problems = {};
  for (const issue of error.issues) problems[issue.path.join('.') || 'body'] ??= problemOf(issue);
  return { problems };
};
