import { createHmac } from 'node:crypto';
import { compare, hash } from 'bcrypt';
import { z } from 'zod';
import { LIMITS } from '#common/limits.js';

const DEFAULT_COST = 11;

export const passwordSchema = z
  .string('Enter a password.')
  .max(LIMITS.lineLength, `Use at most ${LIMITS.lineLength} characters.`);
export const newPasswordSchema = passwordSchema.min(
  LIMITS.shortestPassword,
  `Use at least ${LIMITS.shortestPassword} characters.`,
);

// bcrypt reads only 72 bytes, so it gets a digest of the whole password. Keyboards differ in how they compose accents.
const digest = (password) => createHmac('sha256', 'trade-show-contacts').update(password.normalize('NFKC')).digest('base64');

export const createPasswords = (cost = DEFAULT_COST) => ({
  hash: (password) => hash(digest(password), cost),
  matches: (password, passwordHash) => compare(digest(password), passwordHash),
});
