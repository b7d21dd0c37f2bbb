import { compareVersions, pullReplySchema } from '../sync/protocol';
import { findCode, parseEmail } from '../sync/signInEntry';
import { fromWire, justAfter, sameContent, toWire } from '../sync/versions';

const data = { watchId: 'w', $sync: { edits: '0123abcd' } };
const page = {
  records: [{ type: 'photo', id: 'p', updatedAt: '2026-03-01T08:00:00.9991Z', data }],
  next: 1.8e15,
  more: false,
};
const version = fromWire(pullReplySchema.parse(page).records[0]);
const repaired = { ...version, updatedAt: justAfter(version.updatedAt) };
const edited = { ...version, updatedAt: '2026-03-01T08:00:01.000Z' };

console.log(
  JSON.stringify({
    repaired: toWire(repaired),
    order: [compareVersions(repaired, version), compareVersions(edited, repaired)].map(Math.sign),
    same: sameContent(version, repaired),
    typed: [parseEmail(' Ada@Example.com'), findCode('٠١٢ ٣٤٥')],
  }),
);
