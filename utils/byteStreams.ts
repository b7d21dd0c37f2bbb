/** A file that can be read a piece at a time, in any order and more than once. */
export interface ByteSource {
  size: number;
  /** Gives fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** Appends to a file. Wait for one call before making the next. */
export type ByteSink = (bytes: Uint8Array) => Promise<void>;

export const readAll = (source: ByteSource): Promise<Uint8Array> => source.read(0, source.size);
