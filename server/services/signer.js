// Signs a list of ids with the secret in the database.
import { createSecretKey } from 'node:crypto';
import jwt from 'jsonwebtoken';

const ALGORITHM = 'HS256';
const SECRET_SETTING = 'signing_secret';

async function readKey(query) {
  const { value } = await query
    .selectFrom('settings')
    .select('value')
    .where('name', '=', SECRET_SETTING)
    .executeTakeFirstOrThrow();
  return createSecretKey(value, 'base64url');
}

export async function createSigner({ database, randomText }) {
  // Of servers that start together, the first to store a secret decides it.
  await database.query
    .insertInto('settings')
    .values({ name: SECRET_SETTING, value: randomText(32) })
    .onConflict((made) => made.doNothing())
    .execute();
  // A restore can bring another secret, so it is read again before anything is signed or refused.
  let key = await readKey(database.query);

  function verify(signed) {
    try {
      return jwt.verify(signed, key, { algorithms: [ALGORITHM] }).split('.');
    } catch {
      return null;
    }
  }

  async function verifyAfresh(signed) {
    key = await readKey(database.query);
    return verify(signed);
  }

  return {
    sign: async (transaction, ids) => jwt.sign(ids.join('.'), await readKey(transaction), { algorithm: ALGORITHM }),
    /** Gives the ids, or null if this server did not sign them. */
    read: async (signed) => (signed ? (verify(signed) ?? verifyAfresh(signed)) : null),
  };
}
