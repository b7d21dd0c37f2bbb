import type { Database } from './database/tables';
import type { Limits } from './limits';

/** Everything outside the server's own code that its calls depend on. */
export interface Services {
  db: Database;
  /** Milliseconds since 1970. */
  now: () => number;
  sendCode: (address: string, code: string) => Promise<void>;
  limits: Limits;
  log: (line: string) => void;
}
