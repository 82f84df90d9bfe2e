import { startServer } from '../index.js';
import { SetupError } from '../settings.js';

// Work that is cut short is finished after the next start.
const STOP_TIMEOUT = 10_000;

function signInLine({ email, password }) {
  return password
    ? `${email}  password: ${password}  (shown only this once)`
    : `${email}  (for a new password: arrival-card operator reset-password ${email})`;
}

export async function serve(args, env) {
  if (args.length > 0) throw new SetupError('serve takes its settings from the environment.');
  const log = (line) => console.error(`${new Date().toISOString()} ${line}`);
  const { url, firstOperator, testGateway, close } = await startServer({ env, log });

  let stopping;
  function stop() {
    setTimeout(() => process.exit(1), STOP_TIMEOUT);
    stopping ??= close().then(() => process.exit(0));
  }
  process.on('SIGINT', stop).on('SIGTERM', stop);

  console.log(`Arrival Card is running.
  App:      ${url}/app/
  Console:  ${url}/console/
  Sign-in:  ${signInLine(firstOperator)}`);
  if (testGateway) console.log('Payments go to the test gateway: no real money moves.');
}
