#!/usr/bin/env node
// The operator's commands.
import { Argument, Command, InvalidArgumentError, Option } from 'commander';
import { PLANS } from '#common/plans.js';
import { loadConfig, SETTING_NAMES } from '../config/index.js';
import { description, name, version } from '../release.js';
import { serve } from '../serve.js';
import { createAccount, deleteAccount, listAccounts, resetPassword, setPlan } from './accounts.js';
import { backUp, restore } from './backups.js';
import { createDemo } from './demo.js';

const MOST_DEMO_CONTACTS = 50_000;
const ASKS_PASSWORD = '\nThe password is asked for, or read from the first line of standard input.';

function contactCount(typed) {
  const count = Number(typed.replace(/[,_ ]/g, ''));
  if (Number.isInteger(count) && count >= 1 && count <= MOST_DEMO_CONTACTS) return count;
  throw new InvalidArgumentError(`Give a whole number from 1 to ${MOST_DEMO_CONTACTS}.`);
}

function planName(typed) {
  if (PLANS.includes(typed.toLowerCase())) return typed.toLowerCase();
  throw new InvalidArgumentError(`Choose ${PLANS.join(' or ')}.`);
}

/** Gives a command the settings, and prints what it returns. */
const printing =
  (command) =>
  async (...args) =>
    console.log(await command(loadConfig(), ...args));

const program = new Command(name)
  .description(`${description}\nWith no command, it serves. Every command is safe while the server runs.`)
  .version(version)
  .showHelpAfterError('Add --help to see how to use it.')
  .addHelpText('after', `\nSettings come from the environment or from .env in this folder:\n  ${SETTING_NAMES.join(' ')}`);

program
  .command('serve')
  .description('serve the API and the web app')
  .option('--port <number>', 'overrides PORT')
  .option('--host <address>', 'overrides HOST')
  .action(({ port, host }) => serve(loadConfig({ PORT: port, HOST: host })));

program.command('list-accounts').description('list the accounts, with their plans and sizes').action(printing(listAccounts));

program
  .command('create-account')
  .description('create an account, even if sign-up is closed')
  .argument('<email>')
  .option('--name <name>', "the person's name")
  .addOption(new Option('--plan <plan>', `${PLANS.join(' or ')}; DEFAULT_PLAN if left out`).argParser(planName))
  .option('--id <id>', 'the id of an account that a restore lost, so that its devices send its records again')
  .addHelpText('after', ASKS_PASSWORD)
  .action(printing(createAccount));

program
  .command('set-plan')
  .description("change an account's plan")
  .argument('<email>')
  .addArgument(new Argument('<plan>', PLANS.join(' or ')).argParser(planName))
  .action(printing(setPlan));

program
  .command('reset-password')
  .description("set an account's password and sign its devices out")
  .argument('<email>')
  .addHelpText('after', ASKS_PASSWORD)
  .action(printing(resetPassword));

program
  .command('delete-account')
  .description('delete an account and erase all that it stored')
  .argument('<email>')
  .option('--yes', 'do not ask first')
  .action(printing(deleteAccount));

program
  .command('backup')
  .description('copy the database to a new file')
  .argument('[path]', 'a new file, or a folder in which to make a dated one', '.')
  .action(printing(backUp));

program
  .command('restore')
  .description('replace the database with a backup, keeping a copy of what it replaces')
  .argument('<file>')
  .action(printing(restore));

program
  .command('demo')
  .description('create a paid account filled with a made-up fair, and print its password')
  .argument('[email]', 'an email that has no account yet', 'demo@example.com')
  .option('--contacts <count>', 'how many people were met', contactCount, 120)
  .action(printing(createDemo));

try {
  await program.parseAsync(process.argv.length > 2 ? process.argv.slice(2) : ['serve'], { from: 'user' });
} catch (error) {
  console.error(error.message || error.code);
  process.exit(1);
}
