import fc from "fast-check";
import { expect, test } from "vitest";

import { addTitle, rateTitle, removeTitle } from "@tracker/library/actions/choices";
import {
  addWatch,
  markEpisode,
  markTitle,
  unmarkEpisode,
  unmarkTitle,
} from "@tracker/library/actions/marks";
import { watchesOf } from "@tracker/library/title-view";

import { DAY, NOW } from "../../../../packages/library/test/support/device";
import { movie, seasons, show } from "../../../../packages/library/test/support/titles";
import { addMember } from "../members";
import { startStandIn } from "../stand-in";
import { backUp, phoneOf, syncAll } from "./devices";
import { createLedger, storedWatches } from "./ledger";

const RUNS = Number(process.env.SYNC_RUNS ?? 100);
const SEED = Number(process.env.SYNC_SEED ?? 1);

const wire = show("wire", seasons(2));
const ITEMS = [
  { title: movie("heat"), slot: "movie" },
  ...wire.episodes.map((episode) => ({ title: wire, episode, slot: `1:${episode.number}` })),
];

const ACTIONS = {
  mark: ({ episode }) => (episode ? markEpisode(episode) : markTitle()),
  rewatch: ({ episode }) => addWatch(episode),
  unmark: ({ episode }) => (episode ? unmarkEpisode(episode) : unmarkTitle),
  add: () => addTitle,
  remove: () => removeTitle,
  rate: (_item, step) => rateTitle(1 + (step % 10)),
};

const device = fc.nat(2);
const skew = fc.constantFrom(0, DAY, -DAY);
const edit = fc.record({
  do: fc.constantFrom("mark", "mark", "undo", "undo", ...Object.keys(ACTIONS)),
  device,
  item: fc.nat(ITEMS.length - 1),
});
const sync = fc.record({
  do: fc.constant("sync"),
  device,
  fault: fc.constantFrom(null, null, null, "request lost", "answer lost", "sent twice", "crash"),
  /** Which request, or for a crash which write, goes wrong. */
  faultAt: fc.nat(2),
  meanwhile: fc.option(edit, { freq: 2 }),
});
const mishap = fc.record({
  do: fc.constantFrom("partition", "restart", "replay", "backUp", "restore", "jump", "settle"),
  device,
  skew,
});
const story = fc.record({
  skews: fc.tuple(skew, skew, skew),
  clocksJump: fc.boolean(),
  steps: fc.array(
    fc.oneof(
      { arbitrary: edit, weight: 5 },
      { arbitrary: sync, weight: 3 },
      { arbitrary: mishap, weight: 2 },
    ),
    {
      minLength: 10,
      maxLength: 50,
      size: "max",
    },
  ),
});

class Mishap extends Error {}

/** Plays a story on three devices of one member, noting in a ledger what the viewer meant. */
async function play(server, member, { skews, clocksJump, steps }) {
  let minutes = 0;
  const now = () => NOW + minutes * 60_000;
  server.setClock(new Date(now()).toISOString());
  const devices = [];
  for (const wrongBy of skews) {
    const clock = {
      wrongBy,
      get now() {
        return now() + this.wrongBy;
      },
    };
    devices.push({ clock, phone: await phoneOf(member, { clock }) });
  }
  const ledger = createLedger({ exact: !clocksJump });
  const sent = [];
  let restore = backUp(server);

  async function doEdit(step) {
    server.setClock(new Date(NOW + ++minutes * 60_000).toISOString());
    const own = devices[step.device];
    const before = storedWatches(own.phone);
    if (step.do === "undo") {
      if (!own.last) return;
      await own.phone.apply(own.last.undo);
      ledger.undone(step.device, own.last.entry);
      own.last = undefined;
      return;
    }
    const item = ITEMS[step.item];
    const outcome = await own.phone.change(item.title, ACTIONS[step.do](item, minutes));
    const entry =
      outcome && ledger.done(step.device, step.do, item, before, storedWatches(own.phone));
    own.last = outcome && { undo: outcome.undo, entry };
  }

  async function doSync({ device: index, fault, faultAt, meanwhile }) {
    const own = devices[index];
    let requests = 0;
    if (fault === "crash") own.phone.disk.writesLeft = faultAt;
    const failure = await own.phone
      .sync(member, async (send) => {
        const strikes = requests++ === faultAt % 2 && fault;
        if (own.partitioned || strikes === "request lost") throw new Mishap();
        sent.push(send);
        if (strikes === "sent twice") await send();
        const answer = await send();
        if (meanwhile && requests === 1 && fault !== "crash")
          await doEdit({ ...meanwhile, device: index });
        if (strikes === "answer lost") throw new Mishap();
        return answer;
      })
      .catch((error) => error);
    if (failure && !(failure instanceof Mishap || failure.code === "write-failed")) throw failure;
    if (fault === "crash") own.phone = await own.phone.restart();
  }

  async function settle() {
    await syncAll(member, ...devices.map(({ phone }) => phone));
    ledger.settled();
  }

  const others = {
    sync: doSync,
    settle,
    partition: (_step, own) => (own.partitioned = !own.partitioned),
    restart: async (_step, own) => (own.phone = await own.phone.restart()),
    replay: () => sent[minutes % sent.length]?.().catch((error) => expect(error.status).toBe(409)),
    backUp: () => (restore = backUp(server)),
    restore: () => restore(),
    jump: (step, own) => clocksJump && (own.clock.wrongBy = step.skew),
  };
  for (const step of steps) await (others[step.do] ?? doEdit)(step, devices[step.device]);
  await settle();
  return { ledger, phones: devices.map(({ phone }) => phone) };
}

test(
  "three devices end equal, with no lost watch, resurrected removal or phantom rewatch",
  async () => {
    const server = await startStandIn({ catalog: "empty", env: { RATE_LIMIT: "1000000" } });
    const member = await addMember(server);
    const reset = backUp(server);
    const property = fc.asyncProperty(story, async (each) => {
      reset();
      const { ledger, phones } = await play(server, member, each);

      const newcomer = await phoneOf(member);
      const recordsOf = (phone) => Object.fromEntries(phone.records("title").map((r) => [r.id, r]));
      for (const phone of phones) {
        expect(recordsOf(phone)).toEqual(recordsOf(newcomer));
        expect(phone.waitingCount()).toBe(0);
      }

      const [phone] = phones;
      await phone.saveDetails([wire]);
      const stored = storedWatches(phone);
      expect(ledger.lost(stored)).toEqual([]);
      expect(ledger.resurrected(stored)).toEqual([]);
      expect(ledger.removedTitles().filter((id) => phone.title(id))).toEqual([]);
      for (const item of ITEMS) {
        const view = phone.title(item.title.id);
        expect(view ? watchesOf(view, item.episode).length : 0).toBe(ledger.viewings(item, stored));
      }
    });
    await fc.assert(property, { numRuns: RUNS, seed: SEED }).finally(server.stop);
  },
  RUNS * 2000,
);
