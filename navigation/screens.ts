import { backupScreens } from './areas/backup';
import { collectionScreens } from './areas/collection';
import { documentsScreens } from './areas/documents';
import { membershipScreens } from './areas/membership';
import { plainScreens } from './areas/plain';
import { syncScreens } from './areas/sync';
import { timegrapherScreens } from './areas/timegrapher';
import type { Screens, TabRoutes } from './routes';

export const screens: Screens<keyof TabRoutes> = {
  ...collectionScreens,
  ...timegrapherScreens,
  ...membershipScreens,
  ...syncScreens,
  ...backupScreens,
  ...documentsScreens,
  ...plainScreens,
};
