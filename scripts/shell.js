// Used before anything is installed, so it imports only Node's own modules.
import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

// Expo needs nothing from the network to bundle, and must not wait for it.
const EXPO_SETTINGS = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_NEW_ARCH_COMPAT_CHECK: '1',
};

/** Runs a command line in the project, and rejects if it fails. */
export function run(command, { folder = '', env } = {}) {
  return new Promise((resolve, reject) => {
    const options = {
      cwd: ROOT + folder,
      shell: true,
      stdio: 'inherit',
      env: { ...process.env, ...EXPO_SETTINGS, ...env },
    };
    spawn(command, options).on('close', (code) =>
      code === 0 ? resolve() : reject(new Error(`Failed: ${command}`)),
    );
  });
}
