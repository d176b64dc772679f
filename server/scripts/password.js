// A password is never an argument, which the shell's history and the list of processes would show.
import { createInterface } from 'node:readline';
import { read } from 'read';

async function firstLineOfInput() {
  for await (const line of createInterface({ input: process.stdin })) return line;
  throw new Error('No password was given on standard input.');
}

export async function askNewPassword() {
  if (!process.stdin.isTTY) return firstLineOfInput().finally(() => process.stdin.destroy());
  const ask = (prompt) => read({ prompt, silent: true, output: process.stderr }).finally(() => console.error());
  const password = await ask('New password:');
  if (password !== (await ask('Once more:'))) throw new Error('The two passwords differ. Nothing was changed.');
  return password;
}
