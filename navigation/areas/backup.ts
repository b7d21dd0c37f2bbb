import Restore from '../../screens/Restore';
import UndoRestore from '../../screens/UndoRestore';
import type { Screens } from '../routes';

export type BackupRoutes = {
  Restore: undefined;
  UndoRestore: undefined;
};

export const backupScreens: Screens<keyof BackupRoutes> = {
  Restore,
  UndoRestore,
};
