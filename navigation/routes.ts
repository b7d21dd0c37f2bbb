import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Feature } from '../billing/gates';
import type { PrintDocument } from '../documents/print/layout';
import type { Reference } from '../records/calibration';
import type { Position } from '../records/shapes';
import type { Take } from '../records/takes';

/** Each tab has a stack of its own that can show any of these. */
export type TabRoutes = {
  Collection: undefined;
  WatchEdit: { watchId: string } | undefined;
  WatchDetail: { watchId: string };
  ManualReading: { watchId: string };
  ReadingEdit: { readingId: string };
  Sessions: { watchId: string };
  SessionReadings: { watchId: string; sessionId: string };
  Settings: undefined;

  Timegrapher: { watchId: string } | undefined;
  SaveResult: { take: Take; watchId: string | null; position: Position };
  TimegrapherResults: { watchId: string };
  Calibration: undefined;
  CalibrationRun: { reference: Reference };
  Coach: { watchId: string };

  Language: undefined;
  Reminders: undefined;
  ReferenceClock: undefined;
  WearAndService: { watchId: string };
  WearEdit: { watchId: string; date?: string };
  ServiceEdit: { watchId: string; entryId?: string };
  PositionRates: { watchId: string };

  Reports: undefined;
  ReportWatches: undefined;
  /** It takes the finished document, so what is shared is what was previewed. */
  PdfPreview: { document: PrintDocument; feature: 'reports' | 'compare'; empty?: boolean };
  CsvImport: undefined;
  Export: undefined;
  SessionCompare: { watchId: string; sessionIds: [string, string] };

  Membership: undefined;
  Themes: undefined;

  SyncStatus: undefined;
  SignIn: undefined;
  ServerAddress: undefined;
  LostEdits: undefined;

  Restore: undefined;
  UndoRestore: undefined;
};

/** These cover the tab bar. */
type CoverRoutes = {
  Paywall: { feature: Feature } | undefined;
  Terms: undefined;
  Privacy: undefined;
};

/** Every screen and its parameters. */
export type Routes = TabRoutes & CoverRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type Navigation = NativeStackNavigationProp<Routes>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this is how useNavigation learns the routes
    interface RootParamList extends Routes {}
  }
}
