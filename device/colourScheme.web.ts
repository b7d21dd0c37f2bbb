export function setColourScheme(scheme: 'light' | 'dark' | null): void {
  document.documentElement.style.colorScheme = scheme ?? 'light dark';
}
