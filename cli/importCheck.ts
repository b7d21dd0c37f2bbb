import { Command } from 'commander';

export const importCheckCommand = new Command('import-check');
