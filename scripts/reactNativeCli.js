import { execFileSync } from 'node:child_process';

/** Runs a command of React Native's command line, and gives what it printed. */
export const reactNativeCli = (command, options = {}) =>
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      command,
      ...Object.entries(options).flatMap(([name, value]) =>
        value === true ? [`--${name}`] : [`--${name}`, value],
      ),
    ],
    { encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] },
  );
