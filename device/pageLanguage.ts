/** Phones have no page: their screen readers choose a voice from the text. */
export function declarePageLanguage(_language: string): void {}
