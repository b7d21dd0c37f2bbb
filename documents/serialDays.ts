import { DAY_MS, toInstant } from '../records/time';

/** Spreadsheets count days from here. */
const EPOCH = Date.parse('1899-12-30');

/** A day or an instant as a spreadsheet's date number, in UTC. */
export const toSerialDay = (iso: string): number => (Date.parse(iso) - EPOCH) / DAY_MS;

export const fromSerialDay = (serial: number): string => toInstant(EPOCH + serial * DAY_MS).slice(0, 10);
