/** The seven weekdays in order from `first`. 0 is Sunday. */
export const weekdaysFrom = (first: number): number[] => Array.from({ length: 7 }, (_, i) => (first + i) % 7);

/** Lays consecutive days out as whole weeks, with null in the places before the first and after the last. */
export function toWeeks(days: readonly string[], firstWeekday: number): (string | null)[][] {
  const lead = days[0] === undefined ? 0 : (new Date(days[0]).getUTCDay() - firstWeekday + 7) % 7;
  return Array.from({ length: Math.ceil((lead + days.length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, place) => days[week * 7 + place - lead] ?? null),
  );
}
