import Reports from '../../screens/Reports';
import CsvImport from '../../screens/CsvImport';
import SessionCompare from '../../screens/SessionCompare';
import type { Screens } from '../routes';

export type DocumentsRoutes = {
  Reports: undefined;
  CsvImport: undefined;
  SessionCompare: { watchId: string; sessionIds: [string, string] };
};

export const documentsScreens: Screens<keyof DocumentsRoutes> = {
  Reports,
  CsvImport,
  SessionCompare,
};
