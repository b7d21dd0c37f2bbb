/** Text without case or accents, so that "glashutte" finds and sorts with "Glashütte". */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u064b-\u065f]/g, '')
    .toLowerCase();
}
