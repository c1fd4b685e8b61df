import { runExpo } from './runExpo';

// Hermes ships no compiler for Linux on Arm, so the bundles stay JavaScript there.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
const platforms = ['--platform', 'ios', '--platform', 'android'];

void runExpo(['export', ...platforms, ...bytecode, '--output-dir', '.build/phones']).then(
  process.exit
);
