import Restore from '../../screens/Restore';
import type { Screens } from '../routes';

export type BackupRoutes = {
  Restore: undefined;
};

export const backupScreens: Screens<keyof BackupRoutes> = {
  Restore,
};
