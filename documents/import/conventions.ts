export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export const DECIMAL_MARKS = ['point', 'comma'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

/** How a file is written, as far as the file or the owner has told. */
export interface Conventions {
  buildNames?: boolean;
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
}
