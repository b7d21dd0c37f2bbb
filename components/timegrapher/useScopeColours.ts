import { useTheme } from '../../context/useTheme';

/** A scope is light on dark in every theme. */
export function useScopeColours(): { glass: string; beam: string } {
  const theme = useTheme();
  return theme.dark ? { glass: theme.card, beam: theme.ink } : { glass: theme.action, beam: theme.onAction };
}
