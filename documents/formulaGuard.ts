/** What a spreadsheet would run as a formula, after any apostrophes of the text's own. */
const FORMULA = /^'*[=+\-@\t\r]/;

/** Marks text that starts like a formula with the apostrophe that keeps it text. */
export const guardFormula = (text: string): string => (FORMULA.test(text) ? `'${text}` : text);

export const unguardFormula = (text: string): string =>
  text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text;
