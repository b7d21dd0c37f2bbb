import Collection from '../../screens/Collection';
import WatchEdit from '../../screens/WatchEdit';
import WatchDetail from '../../screens/WatchDetail';
import ManualReading from '../../screens/ManualReading';
import ReadingEdit from '../../screens/ReadingEdit';
import Sessions from '../../screens/Sessions';
import SessionReadings from '../../screens/SessionReadings';
import Settings from '../../screens/Settings';
import type { Screens } from '../routes';

export type CollectionRoutes = {
  Collection: undefined;
  WatchEdit: { watchId: string } | undefined;
  WatchDetail: { watchId: string };
  ManualReading: { watchId: string };
  ReadingEdit: { readingId: string };
  Sessions: { watchId: string };
  SessionReadings: { watchId: string; sessionId: string };
  Settings: undefined;
};

export const collectionScreens: Screens<keyof CollectionRoutes> = {
  Collection,
  WatchEdit,
  WatchDetail,
  ManualReading,
  ReadingEdit,
  Sessions,
  SessionReadings,
  Settings,
};
