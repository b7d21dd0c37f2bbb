import { Command } from 'commander';
import { join } from 'node:path';

const SETTINGS = `
Settings come from the environment (docs/hosting.md has them all):
  PORT          8787; 0 picks a free port
  HOST          127.0.0.1; 0.0.0.0 lets other machines connect
  DATA_DIR      ./data, for the SQLite database; :memory: keeps nothing
  DATABASE_URL  postgres://user:password@host/database, in place of SQLite
  SMTP_URL      smtps://user:password@host:465; without it, sign-in codes are printed here
  MAIL_FROM     the sender of sign-in codes
  TRUST_PROXY   addresses of the reverse proxy, such as 127.0.0.1
  WEB_DIR       the exported web app, in place of the built one`;

export const serveCommand: Command = new Command('serve')
  .description('run the backend: network time, accounts, sync, photos and the web app')
  .addHelpText('after', SETTINGS)
  .action(async () => {
    // Loaded here so that the other commands start without them.
    const { StartupError } = await import('../server/settings');
    const { startServer } = await import('../server/start');
    try {
      await startServer(process.env, join(__dirname, '../dist/web'));
    } catch (failure) {
      if (!(failure instanceof StartupError)) throw failure;
      serveCommand.error(failure.message);
    }
  });
