/** Has the browser ask before the page is closed or reloaded. Returns the way to stop. */
export function guardUnload(): () => void {
  const ask = (event: Event) => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
