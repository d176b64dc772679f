// The commands on accounts. Each gives the text to print.
import { describeDatabase } from '../db/index.js';
import { askNewPassword } from './password.js';
import { withServices } from './withServices.js';

function columns(rows) {
  const widths = rows[0].map((_, index) => rows.reduce((widest, row) => Math.max(widest, row[index].length), 0));
  const line = (row) => row.map((cell, index) => cell.padEnd(widths[index])).join('  ');
  return rows.map((row) => line(row).trimEnd()).join('\n');
}

export const listAccounts = (config) =>
  withServices(config, async ({ accounts }) => {
    const rows = (await accounts.list()).map(({ email, plan, counts, bytes, createdAt, id }) =>
      [email, plan, counts.exhibition, counts.contact, bytes, createdAt.slice(0, 10), id].map(String),
    );
    if (!rows.length) return `There are no accounts in ${describeDatabase(config)}.`;
    return columns([['email', 'plan', 'exhibitions', 'contacts', 'bytes', 'created', 'id'], ...rows]);
  });

export const createAccount = (config, email, { name, plan, id }) =>
  withServices(config, async ({ accounts }) => {
    const user = await accounts.create({ email, password: await askNewPassword(), displayName: name }, plan, id);
    return `Created ${user.email} on the ${user.plan} plan.`;
  });

export const setPlan = (config, email, plan) =>
  withServices(config, async ({ accounts }) => {
    const user = await accounts.setPlan(email, plan);
    return `${user.email} is on the ${user.plan} plan.`;
  });

export const resetPassword = (config, email) =>
  withServices(config, async ({ accounts }) => {
    // A mistyped email is refused before the password is asked for.
    await accounts.find(email);
    const user = await accounts.resetPassword(email, await askNewPassword());
    return `${user.email} has a new password. Its devices must sign in again, and keep their data.`;
  });
