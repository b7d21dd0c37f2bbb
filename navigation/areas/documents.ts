import type { PrintDocument } from '../../documents/print/layout';
import CsvImport from '../../screens/CsvImport';
import Export from '../../screens/Export';
import PdfPreview from '../../screens/PdfPreview';
import Reports from '../../screens/Reports';
import ReportWatches from '../../screens/ReportWatches';
import SessionCompare from '../../screens/SessionCompare';
import type { Screens } from '../routes';

export type DocumentsRoutes = {
  Reports: undefined;
  ReportWatches: undefined;
  /** It takes the finished document, so what is shared is what was previewed. */
  PdfPreview: { document: PrintDocument; feature: 'reports' | 'compare'; empty?: boolean };
  CsvImport: undefined;
  Export: undefined;
  SessionCompare: { watchId: string; sessionIds: [string, string] };
};

export const documentsScreens: Screens<keyof DocumentsRoutes> = {
  Reports,
  ReportWatches,
  PdfPreview,
  CsvImport,
  Export,
  SessionCompare,
};
