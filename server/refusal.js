const KINDS = {
  invalid: [400, 'The request could not be read.'],
  unauthorized: [401, 'Please sign in again.'],
  wrong_password: [401, 'The password is not right.'],
  sign_up_closed: [403, 'This server takes no new accounts. Ask its operator for one.'],
  no_account: [404, 'There is no account with this email.'],
  not_found: [404, 'There is nothing at this address.'],
  email_taken: [409, 'There is already an account with this email.'],
  over_limit: [409, 'Some records are over the limit of the free plan.'],
  cursor_unknown: [410, 'The server does not know where this device left off. Sync again from the beginning.'],
  too_large: [413, 'This is too large for the server.'],
  update_needed: [426, 'This app is too old for the server. Update the app: what you saved is kept, and goes up afterwards.'],
  rate_limited: [429, 'Too many attempts. Try again in a minute.'],
  server_error: [500, 'The server is having trouble. Try again in a moment.'],
  unavailable: [503, 'The server cannot reach its database. Try again in a moment.'],
};

/** A failure whose message is fit to show. `details` go into the answer beside `code` and `message`. */
export class Refusal extends Error {
  constructor(code, { message = KINDS[code][1], status = KINDS[code][0], retryAfterMs, details } = {}) {
    super(message);
    this.code = code;
    this.answer = {
      status,
      headers: retryAfterMs === undefined ? {} : { 'Retry-After': String(Math.max(1, Math.ceil(retryAfterMs / 1000))) },
      body: { code, message, ...details },
    };
  }
}

// What a person types goes by the name that they know.
const LABELS = {
  email: 'Email',
  displayName: 'Name',
  password: 'Password',
  currentPassword: 'Current password',
  newPassword: 'New password',
};

/** The input as the schema reads it, or an `invalid` refusal that names the first bad field. */
export function readInput(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const { path, message: reason } = error.issues[0];
  if (!path.length) throw new Refusal('invalid', { message: 'The request must be a JSON object.' });
  const [field] = path;
  throw new Refusal('invalid', { message: `${LABELS[field] ?? field}: ${reason}`, details: { field, reason } });
}
