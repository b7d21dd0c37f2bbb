interface Cost {
  cost?: string | null;
  currency?: string | null;
}

/** Amounts have at most three decimals: see `fields.amount`. */
function toThousandths(amount: string): bigint {
  const [whole = '', fraction = ''] = amount.split('.');
  return BigInt(whole + fraction.padEnd(3, '0'));
}

function toAmount(thousandths: bigint): string {
  const digits = thousandths.toString().padStart(4, '0');
  return `${digits.slice(0, -3)}.${digits.slice(-3)}`.replace(/\.?0*$/, '');
}

/** One exact total for each currency, in the order met. Costs that name no currency have a total of their own. */
export function totalsByCurrency(costs: readonly Cost[]): { currency: string | null; amount: string }[] {
  const totals = new Map<string | null, bigint>();
  for (const { cost, currency = null } of costs) {
    if (cost) totals.set(currency, (totals.get(currency) ?? BigInt(0)) + toThousandths(cost));
  }
  return Array.from(totals, ([currency, total]) => ({ currency, amount: toAmount(total) }));
}
