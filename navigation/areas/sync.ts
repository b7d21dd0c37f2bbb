import LostEdits from '../../screens/LostEdits';
import ServerAddress from '../../screens/ServerAddress';
import SignIn from '../../screens/SignIn';
import SyncStatus from '../../screens/SyncStatus';
import type { Screens } from '../routes';

export type SyncRoutes = {
  SyncStatus: undefined;
  SignIn: undefined;
  ServerAddress: undefined;
  LostEdits: undefined;
};

export const syncScreens: Screens<keyof SyncRoutes> = {
  SyncStatus,
  SignIn,
  ServerAddress,
  LostEdits,
};
