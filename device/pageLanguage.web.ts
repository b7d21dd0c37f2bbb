/** Lets screen readers choose their voice, and the browser its fonts. */
export function declarePageLanguage(language: string): void {
  document.documentElement.lang = language;
}
