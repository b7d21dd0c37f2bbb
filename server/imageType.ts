/** How each accepted format begins. SVG is not among them, because it can carry scripts. */
const SIGNATURES: [mediaType: string, start: RegExp][] = [
  ['image/jpeg', /^\xff\xd8\xff/],
  ['image/png', /^\x89PNG\r\n\x1a\n/],
  ['image/gif', /^GIF8[79]a/],
  ['image/webp', /^RIFF.{4}WEBP/s],
  ['image/avif', /^.{4}ftypavi[fs]/s],
  ['image/heic', /^.{4}ftyp(hei[cxms]|mif1)/s],
];

/** The media type that a file's content shows, whatever its name or its sender says. */
export function imageTypeOf(content: Buffer): string | undefined {
  const head = content.toString('latin1', 0, 12);
  return SIGNATURES.find(([, start]) => start.test(head))?.[0];
}
