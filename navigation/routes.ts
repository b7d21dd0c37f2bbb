import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { BackupRoutes } from './areas/backup';
import type { CollectionRoutes } from './areas/collection';
import type { DocumentsRoutes } from './areas/documents';
import type { CoverRoutes, MembershipRoutes } from './areas/membership';
import type { PlainRoutes } from './areas/plain';
import type { SyncRoutes } from './areas/sync';
import type { TimegrapherRoutes } from './areas/timegrapher';

/** Each tab has a stack of its own that can show any of these. */
export type TabRoutes = CollectionRoutes &
  TimegrapherRoutes &
  MembershipRoutes &
  SyncRoutes &
  BackupRoutes &
  DocumentsRoutes &
  PlainRoutes;

/** Every screen and its parameters. */
export type Routes = TabRoutes & CoverRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type Navigation = NativeStackNavigationProp<Routes>;
export type Screens<Names extends keyof Routes> = { [Name in Names]: ComponentType<ScreenProps<Name>> };

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this is how useNavigation learns the routes
    interface RootParamList extends Routes {}
  }
}
