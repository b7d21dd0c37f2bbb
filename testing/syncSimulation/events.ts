import { DAY_MS, MINUTE_MS } from '../../records/time';
import { backUp } from '../backup';
import { breakConnection } from '../syncWorld';
import { choose, edit, EDITS } from './edits';

const YEAR_MS = 365 * DAY_MS;
export const SKEWS = [0, 0, YEAR_MS, -YEAR_MS, 7 * MINUTE_MS, -7 * MINUTE_MS];

export async function sync(device) {
  const { state } = await device.status();
  if (state === 'off' || state === 'signInNeeded') await device.signIn();
  return device.sync();
}

/** Syncs with `disturb` standing in for one of the round's calls. */
async function disturbedSync(device, { n }, disturb) {
  let untilThen = n % 8;
  device.intercept = (_call, deliver) => (untilThen-- === 0 ? disturb(deliver) : deliver());
  await device.sync();
  device.intercept = null;
}

const rollBack = (_device, { n }, { world, snapshots }) =>
  snapshots.length > 0 && world.server.restore(choose(snapshots, n));

/** What happens to a device, its network or the server. */
export const EVENTS = {
  sync: [22, sync],
  lostReply: [5, (device, step) => disturbedSync(device, step, (deliver) => deliver().then(breakConnection))],
  serverError: [1, (device, step) => disturbedSync(device, step, async () => ({ status: 503 }))],
  editDuringCall: [
    4,
    (device, step, run) =>
      disturbedSync(device, step, async (deliver) => {
        const reply = await deliver();
        await edit(choose(Object.keys(EDITS), step.m), device, { n: step.m >> 4, m: step.n >> 4 }, run);
        return reply;
      }),
  ],
  editDuringItsPush: [
    2,
    async (device, step, run) => {
      await edit('editWatch', device, step, run);
      device.on('POST /sync/push', async (deliver) => {
        device.intercept = null;
        await edit('editWatch', device, step, run);
        return deliver();
      });
      await device.sync();
      device.intercept = null;
    },
  ],
  otherSyncsDuringCall: [
    4,
    (device, step, { devices }) =>
      disturbedSync(device, step, async (deliver) => {
        await sync(
          choose(
            devices.filter((other) => other !== device),
            step.m,
          ),
        );
        return deliver();
      }),
  ],
  rollBackDuringCall: [
    1,
    (device, step, run) =>
      disturbedSync(device, step, async (deliver) => (rollBack(device, step, run), deliver())),
  ],
  crash: [
    5,
    async (device, { n }) => {
      device.stepsToLive = n % 120;
      await device.sync();
      await device.launch();
    },
  ],
  partition: [3, (device, { n }) => (device.online = n % 3 > 0)],
  setClock: [
    1,
    (device, { n }, run) => {
      device.skewMs = choose(SKEWS, n);
      run.clockWasSet = true;
    },
  ],
  wait: [1, (_device, { n }, { world }) => (world.now += (n % 48) * 60 * MINUTE_MS)],
  signOut: [1, (device) => device.client.signOut()],
  backUp: [3, async (device, _, { backups }) => backups.push(await backUp(device))],
  copyServer: [3, (_device, _, { world, snapshots }) => snapshots.push(world.server.snapshot())],
  rollBack: [2, rollBack],
  emptyServer: [1, (_device, _, { world }) => world.server.reset()],
};
