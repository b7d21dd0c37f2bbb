import { useColorScheme } from 'react-native';
import { z } from 'zod';
import { create } from 'zustand';
import { isPaidTheme, PAID_THEMES, type PaidThemeId } from '../billing/products';
import { defineSetting } from '../db/settings';
import { useEntitlement } from './entitlement';
import { useSetting } from './settings';
import { THEMES, type Theme } from './themes';

export const FREE_THEMES = ['system', 'light', 'dark'] as const;
export const themeSetting = defineSetting('theme', z.enum([...FREE_THEMES, ...PAID_THEMES]), 'system');

/** A paid theme that is being tried on. It is never stored. */
export const useThemePreview = create<PaidThemeId | null>(() => null);

/** The chosen theme, or the system's where the chosen one is not owned, as after a refund. */
export function useThemeInUse() {
  const chosen = useSetting(themeSetting);
  const allowed = useEntitlement(({ themes }) => !isPaidTheme(chosen) || themes.includes(chosen));
  return allowed ? chosen : 'system';
}

/** Null when the app follows the system. */
export function useFixedTheme(): Theme | null {
  const inUse = useThemeInUse();
  const name = useThemePreview() ?? inUse;
  return name === 'system' ? null : THEMES[name];
}

export function useTheme(): Theme {
  const system = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  return useFixedTheme() ?? system;
}
