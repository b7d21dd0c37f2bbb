import { z } from 'zod';
import { defineSetting } from '../db/settings';

/** Onboarding ends with this choice, so `unknown` means that it has not been seen through. */
export const adConsentSetting = defineSetting(
  'adConsent',
  z.enum(['unknown', 'granted', 'denied']),
  'unknown',
);
