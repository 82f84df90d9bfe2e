import { SETTING_NAMES, SetupError } from '../settings.js';

const HELP = `Usage: arrival-card COMMAND

  serve                             Start the API, the app and the console
  import flights FILE               Load routes or a timetable from a CSV file
  import places FILE                Load places to stay from a CSV file
  backup FILE                       Copy the embedded database, also while it is in use
  operator list                     Show who can sign in to the console
  operator add EMAIL                Add an operator, and print a random password
  operator reset-password EMAIL     Print a new password, and sign the operator out
  operator remove EMAIL             Remove an operator
  check-gateway MODULE GOOD BAD     Test a payment gateway module against its sandbox, with
                                    a token that it accepts and one that it declines

With --password-stdin, add and reset-password read the password from standard input.

Settings are environment variables, explained in docs/deployment.md:
${SETTING_NAMES.join(' ').replace(/(.{1,90})(?: |$)/g, '  $1\n')}`;

// Each is loaded when it is used, which keeps every start short.
const COMMANDS = {
  serve: async () => (await import('./serve.js')).serve,
  import: async () => (await import('./data.js')).importFile,
  backup: async () => (await import('./data.js')).backup,
  operator: async () => (await import('./operators.js')).manageOperators,
  'check-gateway': async () => (await import('./checkGateway.js')).checkGateway,
};

export async function runCommand([name = 'help', ...args]) {
  if (name === 'help' || [name, ...args].some((arg) => ['--help', '-h'].includes(arg))) {
    process.stdout.write(HELP);
    return;
  }
  try {
    if (!Object.hasOwn(COMMANDS, name)) {
      throw new SetupError(`There is no command "${name}". See arrival-card --help.`);
    }
    const command = await COMMANDS[name]();
    await command(args, process.env);
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exitCode = 1;
  }
}
