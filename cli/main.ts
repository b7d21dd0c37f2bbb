import { Command } from 'commander';
import { analyzeCommand } from './analyze';
import { importCheckCommand } from './importCheck';
import { serveCommand } from './serve';

void new Command('watch-accuracy')
  .description('Measure recordings of mechanical watches, and host the Watch Accuracy Tracker.')
  .addCommand(analyzeCommand)
  .addCommand(serveCommand)
  .addCommand(importCheckCommand)
  .parseAsync();
