import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs Expo's CLI with no telemetry and no call to Expo's servers, and gives its exit code. */
export async function runExpo(args: string[], env: Record<string, string> = {}): Promise<number> {
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...env },
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const)
    process.once(signal, () => child.kill(signal));
  const [code] = (await once(child, 'exit')) as [number | null];
  return code ?? 1;
}
