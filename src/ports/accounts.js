/**
 * @typedef {{ accessToken: string, refreshToken: string, user: object | null }} SignIn
 *
 * `ports.accounts`. Each method rejects with an ApiError.
 * @typedef {object} Accounts
 * @property {(details: { email: string, password: string }) => Promise<SignIn>} login
 * @property {(details: { email: string, code: string, password?: string }) => Promise<SignIn>} code
 * @property {(refreshToken: string) => Promise<SignIn>} refresh
 * @property {() => Promise<object>} deleteRequest Asks for the user's data to be erased.
 */
