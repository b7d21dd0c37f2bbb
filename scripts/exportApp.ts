import { runExpo } from './expo';

/** Bundles the app for the platforms named on the command line: the web into dist/web, phones into dist/phones. */
const platforms = process.argv.slice(2);
const forWeb = platforms.includes('web');
// Hermes' compiler ships for x64 Linux only.
const canCompile = process.platform !== 'linux' || process.arch === 'x64';

runExpo([
  'export',
  ...platforms.flatMap((platform) => ['--platform', platform]),
  ...['--output-dir', forWeb ? 'dist/web' : 'dist/phones'],
  ...(canCompile ? [] : ['--no-bytecode']),
]).on('exit', (code) => process.exit(code ?? 1));
