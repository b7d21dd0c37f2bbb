import type { ComponentType } from 'react';
import Calibration from '../screens/Calibration';
import CalibrationRun from '../screens/CalibrationRun';
import Coach from '../screens/Coach';
import Collection from '../screens/Collection';
import CsvImport from '../screens/CsvImport';
import Export from '../screens/Export';
import Language from '../screens/Language';
import LostEdits from '../screens/LostEdits';
import ManualReading from '../screens/ManualReading';
import Membership from '../screens/Membership';
import PdfPreview from '../screens/PdfPreview';
import PositionRates from '../screens/PositionRates';
import ReadingEdit from '../screens/ReadingEdit';
import ReferenceClock from '../screens/ReferenceClock';
import Reminders from '../screens/Reminders';
import ReportWatches from '../screens/ReportWatches';
import Reports from '../screens/Reports';
import Restore from '../screens/Restore';
import SaveResult from '../screens/SaveResult';
import ServerAddress from '../screens/ServerAddress';
import ServiceEdit from '../screens/ServiceEdit';
import SessionCompare from '../screens/SessionCompare';
import SessionReadings from '../screens/SessionReadings';
import Sessions from '../screens/Sessions';
import Settings from '../screens/Settings';
import SignIn from '../screens/SignIn';
import SyncStatus from '../screens/SyncStatus';
import Themes from '../screens/Themes';
import Timegrapher from '../screens/Timegrapher';
import TimegrapherResults from '../screens/TimegrapherResults';
import UndoRestore from '../screens/UndoRestore';
import WatchDetail from '../screens/WatchDetail';
import WatchEdit from '../screens/WatchEdit';
import WearAndService from '../screens/WearAndService';
import WearEdit from '../screens/WearEdit';
import type { ScreenProps, TabRoutes } from './routes';

export const screens: { [Name in keyof TabRoutes]: ComponentType<ScreenProps<Name>> } = {
  Calibration,
  CalibrationRun,
  Coach,
  Collection,
  CsvImport,
  Export,
  Language,
  LostEdits,
  ManualReading,
  Membership,
  PdfPreview,
  PositionRates,
  ReadingEdit,
  ReferenceClock,
  Reminders,
  ReportWatches,
  Reports,
  Restore,
  SaveResult,
  ServerAddress,
  ServiceEdit,
  SessionCompare,
  SessionReadings,
  Sessions,
  Settings,
  SignIn,
  SyncStatus,
  Themes,
  Timegrapher,
  TimegrapherResults,
  UndoRestore,
  WatchDetail,
  WatchEdit,
  WearAndService,
  WearEdit,
};
