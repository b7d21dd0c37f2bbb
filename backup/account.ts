import { z } from 'zod';
import { defineSetting, readSetting } from '../db/settings';
import type { Reader } from '../db/sql';

export const recordsAccount = defineSetting('recordsAccount', z.string().nullable(), null);

/** The account that this device's records belong to: null until the first sign-in. */
export const accountOf = (reader: Reader): Promise<string | null> => readSetting(reader, recordsAccount);
