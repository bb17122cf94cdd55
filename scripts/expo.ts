import { execFileSync } from 'node:child_process';

/** Runs Expo's command line with no telemetry and no network. */
export function expo(args: string[], env: Record<string, string> = {}): void {
  execFileSync(process.execPath, ['node_modules/expo/bin/cli', ...args], {
    stdio: ['ignore', 2, 2],
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...env },
  });
}
