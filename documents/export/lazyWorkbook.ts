import type { writeWorkbook as Write } from './workbook';

/** xlsx is large, so it stays out of start-up and is loaded for the first workbook. */
export const writeWorkbook: typeof Write = async (...args) =>
  (await import('./workbook')).writeWorkbook(...args);
