// Builds what the package ships: dist/cli.js and dist/web. It may run with no development tools installed, so it is plain JavaScript.
import { execSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

const command = process.env.npm_command;
const project = process.env.npm_config_local_prefix ?? '.';

// npm also runs this after installing the checkout's own dependencies. For a git URL, the project is the one being installed into.
const ownInstall = command !== 'pack' && command !== 'publish' && realpathSync(project) === realpathSync('.');

if (!ownInstall) {
  // Standard output belongs to `npm pack`, which prints the file's name there.
  execSync('npm run -s setup && npm run -s build:cli && npm run -s build:web', {
    stdio: ['ignore', process.stderr, process.stderr],
    env: {
      ...process.env,
      // The packed web app must talk to the server that serves it, whatever address this machine develops against.
      EXPO_PUBLIC_SERVER_URL: undefined,
      EXPO_NO_DOTENV: '1',
      // The build's tools go into this folder, even when the package is being installed globally.
      npm_config_global: 'false',
    },
  });
}
