const MINUTES = 60;
const HOURS = 60 * MINUTES;

export const CODES_PER_ADDRESS = { name: 'codes', tries: 8, seconds: 15 * MINUTES };
export const WRONG_CODES = { name: 'wrong-codes', tries: 30, seconds: 24 * HOURS };
export const WRONG_PASSWORDS = { name: 'wrong-passwords', tries: 10, seconds: 15 * MINUTES };
export const WRONG_SECOND_STEPS = { name: 'wrong-second-steps', tries: 10, seconds: HOURS };

// A whole campus can share one network address.
export const CODES_PER_NETWORK = { name: 'network-codes', tries: 2000, seconds: 15 * MINUTES };
export const FAILURES_PER_NETWORK = {
  name: 'network-failures',
  tries: 1000,
  seconds: 15 * MINUTES,
};

/**
 * Gives the result of `attempt`, which fails by throwing or by giving something falsy. The try is
 * counted first and refunded on success, so that guesses sent together cannot outrun the limit.
 */
export const limitFailures = async ({ limit }, rule, who, attempt) => {
  const refund = await limit(rule, who);
  const result = await attempt();
  if (result) await refund();
  return result;
};
