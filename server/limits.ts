const GIB = 1024 ** 3;

/** The limits that an operator can change. Those that clients rely on are `WIRE_LIMITS`. */
export const DEFAULT_LIMITS = {
  /** Codes mailed in an hour. */
  codesPerAddress: 10,
  codesPerIp: 100,
  /** Wrong codes in a day. Twenty tries at a million codes need about a century for an even chance. */
  guessesPerAddress: 20,
  guessesPerIp: 200,
  /** Calls in a minute, by all of an account's devices together. */
  requestsPerAccount: 6000,
  accountRecordBytes: GIB,
  accountPhotoBytes: 20 * GIB,
};
export type Limits = typeof DEFAULT_LIMITS;
