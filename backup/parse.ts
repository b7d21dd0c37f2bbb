import { Tokenizer, TokenParser, TokenType, type ParsedTokenInfo } from '@streamparser/json';
import { WIRE_LIMITS } from '../sync/protocol';
import type { ByteSource } from '../utils/byteStreams';

/** What the parser has found since it was last asked. */
export interface Entries {
  records: unknown[];
  photos: unknown[];
}

export interface Outline {
  format?: unknown;
  version?: unknown;
  createdAt?: unknown;
  /** The names of the file's lists, empty ones included. */
  lists: Set<unknown>;
}

export type Ending = 'complete' | 'empty' | 'cutOff' | 'notJson' | 'notUnicode' | 'tooLarge';

const PIECE_BYTES = 64 * 1024;
/** The parser holds one entry at a time. This leaves room for the largest photo that syncs, even in UTF-16. */
export const MAX_ENTRY_BYTES = 3 * WIRE_LIMITS.photoBytes;
const MAX_DEPTH = 2 * WIRE_LIMITS.dataDepth;

class NotABackupError extends Error {}

/** Windows editors offer UTF-16, and always mark it. The tokenizer takes UTF-8 or text, and Hermes decodes only UTF-8. */
function decoderFor([first, second]: Uint8Array): (piece: Uint8Array, offset: number) => Uint8Array | string {
  const littleEndian = first === 0xff && second === 0xfe;
  if (!littleEndian && !(first === 0xfe && second === 0xff)) return (piece) => piece;
  return (piece, offset) => {
    const view = new DataView(piece.buffer, piece.byteOffset, piece.byteLength);
    const letters = Array.from({ length: piece.length >> 1 }, (_, i) =>
      String.fromCharCode(view.getUint16(2 * i, littleEndian)),
    );
    return letters.slice(offset === 0 ? 1 : 0).join('');
  };
}

/** Turns pieces of JSON into a backup's outline and entries, whatever order its keys are in. */
class EntryParser {
  readonly outline: Outline = { lists: new Set() };
  private entries: Entries = { records: [], photos: [] };
  private readonly tokenizer = new Tokenizer();
  private readonly parser = new TokenParser({
    paths: ['$.format', '$.version', '$.createdAt', '$.records.*', '$.photos.*'],
    keepStack: false,
  });
  private depth = 0;
  private lastKey: unknown;
  begun = false;

  constructor() {
    // The tokenizer's own decoder drops U+FEFF from the middle of the owner's text.
    Object.assign(this.tokenizer['bufferedString'], {
      decoder: new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }),
    });
    this.tokenizer.onToken = (token) => {
      this.follow(token);
      this.parser.write(token);
    };
    this.parser.onValue = ({ key, value, stack }) => {
      const list = stack[1]?.key;
      if (list === 'records' || list === 'photos') this.entries[list].push(value);
      else Object.assign(this.outline, { [String(key)]: value });
    };
  }

  get complete(): boolean {
    return this.parser.isEnded;
  }

  take(piece: Uint8Array | string): Entries {
    this.entries = { records: [], photos: [] };
    this.tokenizer.write(piece);
    return this.entries;
  }

  private follow({ token, value }: ParsedTokenInfo): void {
    if (!this.begun && token !== TokenType.LEFT_BRACE) throw new NotABackupError();
    this.begun = true;
    if (this.depth === 1 && token === TokenType.STRING) this.lastKey = value;
    if (this.depth === 1 && token === TokenType.LEFT_BRACKET) this.outline.lists.add(this.lastKey);
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) this.depth += 1;
    if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) this.depth -= 1;
    if (this.depth > MAX_DEPTH) throw new NotABackupError();
  }
}

/** Reads the file a piece at a time, handing each piece's entries to `visit` with the number of bytes read. */
export async function parseBackup(
  source: ByteSource,
  visit: (entries: Entries, bytes: number) => Promise<void>,
): Promise<{ outline: Outline; ending: Ending }> {
  const parser = new EntryParser();
  const end = (ending: Ending) => ({ outline: parser.outline, ending });
  const decode = decoderFor(await source.read(0, 2));
  let sinceEntry = 0;

  for (let offset = 0; offset < source.size; offset += PIECE_BYTES) {
    const piece = await source.read(offset, PIECE_BYTES);
    let entries: Entries;
    try {
      entries = parser.take(decode(piece, offset));
    } catch (error) {
      return end((error as Error).name === 'TypeError' ? 'notUnicode' : 'notJson');
    }
    sinceEntry = entries.records.length + entries.photos.length > 0 ? 0 : sinceEntry + piece.length;
    if (sinceEntry > MAX_ENTRY_BYTES) return end('tooLarge');
    await visit(entries, piece.length);
  }
  return end(parser.complete ? 'complete' : parser.begun ? 'cutOff' : 'empty');
}
