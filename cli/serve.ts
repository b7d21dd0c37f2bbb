import { Command } from 'commander';
import { join } from 'node:path';

export const serveCommand = new Command('serve')
  .description('run the backend: network time, accounts, sync, photos and the web app')
  .action(async () => {
    // Loaded here so that the other commands start without it.
    const { startServer } = await import('../server/start');
    await startServer(process.env, join(__dirname, '../dist/web'));
  });
