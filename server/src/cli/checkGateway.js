import { checkContract } from '../payments/contract.js';
import { loadGatewayModule } from '../payments/gateway.js';
import { SetupError } from '../settings.js';

export async function checkGateway([path, success, declined], env) {
  if (!declined)
    throw new SetupError('Usage: arrival-card check-gateway MODULE GOOD_TOKEN BAD_TOKEN');
  const outcomes = await checkContract(await loadGatewayModule(path, env), { success, declined });
  for (const { rule, error } of outcomes) {
    console.log(
      error ? `FAIL  ${rule}\n${error.message.replace(/^/gm, '      ')}` : `ok    ${rule}`,
    );
  }
  const failures = outcomes.filter(({ error }) => error).length;
  if (failures > 0)
    throw new SetupError(`The gateway breaks ${failures} of ${outcomes.length} rules.`);
}
