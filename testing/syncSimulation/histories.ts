import fc from 'fast-check';
import { syncAll } from '../syncWorld';
import { checkEnd } from './checkEnd';
import { edit, EDITS } from './edits';
import { EVENTS, SKEWS, sync } from './events';

const actions = Object.entries({ ...EDITS, ...EVENTS }).flatMap(([name, [weight]]) =>
  Array(weight).fill(name),
);
const step = fc.record({
  action: fc.constantFrom(...actions),
  device: fc.nat(2),
  n: fc.nat(999),
  m: fc.nat(999),
});

export const histories = fc.record({
  skews: fc.tuple(...Array(3).fill(fc.constantFrom(...SKEWS))),
  lateJoiner: fc.boolean(),
  steps: fc.array(step, { maxLength: 100, size: 'max' }),
});

/** Plays one history on three devices, heals the network, and checks where it ends. */
export async function playHistory(world, { skews, lateJoiner, steps }) {
  world.reset();
  const devices = [];
  for (const [index, skewMs] of skews.entries())
    devices.push(await world.addDevice({ skewMs, signedIn: !(lateJoiner && index === 2) }));
  const run = {
    world,
    devices,
    marks: 0,
    backups: [],
    snapshots: [],
    /** Marks that no owner has knowingly overwritten, deleted or dismissed. */
    owed: new Set(),
    lastEdits: new Map(),
    /** Records that a backup gave a stamp from a fast clock, which no device can correct. */
    restoredAhead: new Set(),
    parents: new Map(),
    deletedParents: new Set(),
  };

  for (const name of ['addWatch', 'addReading']) await edit(name, devices[0], { n: 0, m: 0 }, run);
  for (const device of devices) await device.sync();
  for (const step of steps) {
    const device = devices[step.device];
    if (step.action in EDITS) await edit(step.action, device, step, run);
    else await EVENTS[step.action][1](device, step, run);
  }

  for (const device of devices) {
    device.online = true;
    if (!(await sync(device)).ok) await sync(device);
  }
  await syncAll(...devices);
  await checkEnd(run);
}
