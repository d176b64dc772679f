// The commands on accounts. Each gives the text to print.
import { read } from 'read';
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

async function confirmDeletion(email) {
  if (!process.stdin.isTTY) throw new Error('Add --yes to delete without being asked. Nothing was changed.');
  const answer = await read({
    prompt: `This erases ${email} and all its records. Type DELETE to go on:`,
    output: process.stderr,
  });
  if (answer.trim() !== 'DELETE') throw new Error('Nothing was changed.');
}

export const deleteAccount = (config, email, { yes }) =>
  withServices(config, async ({ accounts, erasure }) => {
    const account = await accounts.find(email);
    if (!yes) await confirmDeletion(account.email);
    await accounts.remove(account);
    await erasure.finish();
    return `Deleted ${account.email}. Its devices are signed out, and backups made before now still hold it.`;
  });
