import SyncStatus from '../../screens/SyncStatus';
import type { Screens } from '../routes';

export type SyncRoutes = {
  SyncStatus: undefined;
};

export const syncScreens: Screens<keyof SyncRoutes> = {
  SyncStatus,
};
