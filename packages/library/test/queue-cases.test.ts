import { expect, test } from "vitest";

import { addTitle, dropTitle, includeSpecials, startFrom } from "@tracker/library/actions/choices";
import {
  gapBefore,
  markEarlier,
  markEpisode,
  markNext,
  markSeason,
  markTitle,
} from "@tracker/library/actions/marks";
import { followRewatch, rewatchSeries } from "@tracker/library/actions/rewatches";
import { airDay, airedTest } from "@tracker/library/aired";
import { refOf } from "@tracker/library/title-facts";
import { watchesOf } from "@tracker/library/title-view";

import { DAY, NOW, openDevice, queued } from "./support/device";
import { at, code, episode, movie, seasons, show } from "./support/titles";

async function lateStarter() {
  const library = await openDevice();
  const long = show("long", seasons(2, 2, 2, 2, 3));
  await library.change(long, markEpisode(at(long, 5, 1)));
  await library.change(long, markEpisode(at(long, 5, 2)));
  return { library, long };
}

test("case 1: a late starter gets S5E3 next without marking seasons 1-4", async () => {
  const { library, long } = await lateStarter();
  expect(queued(library)).toEqual(["long S1E1"]);
  expect(gapBefore(library.title("long"), at(long, 5, 1), library.moment())).toHaveLength(8);

  await library.change(long, startFrom(at(long, 5, 1)));
  expect(queued(library)).toEqual(["long S5E3"]);
  expect(library.title("long").watches).toHaveLength(2);

  await library.change(long, markNext);
  expect(library.title("long")).toMatchObject({
    status: "completed",
    progress: { watched: 3, total: 3 },
  });
});

test("case 1: or marks the earlier episodes, with unknown dates", async () => {
  const { library, long } = await lateStarter();
  await library.change(long, markEarlier(at(long, 5, 2)));
  expect(queued(library)).toEqual(["long S5E3"]);
  expect(library.title("long").watches.filter((watch) => watch.at === null)).toHaveLength(8);
});

test("case 2: a special is queued only once specials are switched on", async () => {
  const library = await openDevice();
  const title = show("a", [episode(0, 1, { airDate: "2021-12-25" }), ...seasons(2)]);
  await library.change(title, markSeason(1));
  expect(library.title("a").status).toBe("completed");
  expect(queued(library)).toEqual([]);

  await library.change(title, includeSpecials(true));
  expect(library.title("a").status).toBe("watching");
  expect(queued(library)).toEqual(["a S0E1"]);
});

test("case 3: a new season brings back a finished show, but not a dropped one", async () => {
  const library = await openDevice();
  const [kept, dropped] = [show("kept", seasons(2, 2)), show("dropped", seasons(2, 2))];
  for (const title of [kept, dropped]) await library.change(title, markTitle());
  await library.change(dropped, dropTitle);

  const premiere = episode(3, 1, { airDate: "2027-03-20" });
  await library.saveDetails(
    [kept, dropped].map((title) => ({
      ...title,
      revision: 2,
      episodes: [...title.episodes, premiere],
    })),
  );
  expect(library.title("kept")).toMatchObject({
    status: "completed",
    caughtUp: true,
    upcoming: [premiere],
  });

  library.travel("2027-03-20T00:00:00Z", "UTC");
  expect(library.title("kept").status).toBe("watching");
  expect(library.title("dropped").status).toBe("dropped");
  expect(queued(library)).toEqual(["kept S3E1"]);
});

test("case 4: marking a season skips its future and undated episodes", async () => {
  const library = await openDevice();
  const title = show("a", [
    ...seasons(1, 1),
    episode(2, 2, { airDate: "2027-04-01" }),
    episode(2, 3, { airDate: undefined }),
  ]);
  await library.change(title, markSeason(2));
  expect(library.title("a").watches.map(code)).toEqual(["S2E1"]);
  await library.change(title, markNext);
  expect(queued(library)).toEqual([]);
});

test("case 5: an episode airs at one instant everywhere", async () => {
  const library = await openDevice({
    clock: { now: Date.parse("2027-02-17T23:00:00+01:00"), zone: "Europe/Berlin" },
  });
  const late = episode(1, 2, { airDate: "2027-02-17", airsAt: "2027-02-17T22:00:00-05:00" });
  const title = show("a", [episode(1, 1), late]);
  await library.change(title, markNext);
  for (const [time, aired] of [
    ["2027-02-17T23:00", false],
    ["2027-02-18T03:59", false],
    ["2027-02-18T04:00", true],
  ]) {
    library.travel(`${time}:00+01:00`);
    expect(airedTest(title, library.moment())(late)).toBe(aired);
    expect(queued(library)).toEqual(aired ? ["a S1E2"] : []);
  }
});

test("case 5: a bare date is reached on the viewer's own calendar, and shown as it is", async () => {
  const library = await openDevice({
    clock: { now: Date.parse("2027-02-17T02:00:00Z"), zone: "America/Los_Angeles" },
  });
  const dated = episode(1, 2, { airDate: "2027-02-17" });
  await library.change(show("a", [episode(1, 1), dated]), markNext);
  expect(queued(library)).toEqual([]);
  library.travel(library.clock.now, "Asia/Tokyo");
  expect(queued(library)).toEqual(["a S1E2"]);
  library.travel(library.clock.now, "America/Los_Angeles");
  expect(queued(library)).toEqual([]);
  expect(airDay(dated)).toBe("2027-02-17");
});

test("case 6: one episode can be marked before it airs, but a season skips it", async () => {
  const library = await openDevice();
  const early = episode(1, 8, { airDate: "2027-03-17" });
  const title = show("a", [...seasons(7), early]);
  await library.change(title, markSeason(1));
  expect(watchesOf(library.title("a"), early)).toEqual([]);
  await library.change(title, markEpisode(early));
  expect(watchesOf(library.title("a"), early)).toHaveLength(1);
  expect(library.title("a").progress).toMatchObject({ watched: 8, total: 8 });
});

test.each(["s1e9", "s1e10", "merged"])(
  "case 7: two episodes merged under the id %s lose no watch",
  async (id) => {
    const library = await openDevice();
    const title = show("a", seasons(10));
    await library.change(title, markSeason(1));
    await library.saveDetails([
      { ...title, revision: 2, episodes: [...seasons(8), episode(1, 9, { id }), episode(2, 1)] },
    ]);
    expect(queued(library)).toEqual(["a S2E1"]);
    expect(library.title("a").watches).toHaveLength(10);
    expect(library.title("a").progress).toMatchObject({ watched: 9, total: 10 });
  },
);

test("case 8: a followed rewatch keeps its place and the original dates", async () => {
  const library = await openDevice();
  const title = show("a", seasons(10), { ended: true });
  await library.change(title, markTitle());
  library.travel(NOW + DAY);
  await library.change(title, rewatchSeries);
  expect(queued(library)).toEqual([]);
  await library.change(title, followRewatch(true));
  await library.change(title, markNext);

  const view = library.title("a");
  expect(queued(library)).toEqual(["a S1E2"]);
  expect(view).toMatchObject({
    status: "completed",
    seriesRewatchCount: 1,
    progress: { watched: 1, total: 10 },
  });
  expect(watchesOf(view, at(title, 1, 1)).map((watch) => [watch.at, watch.isRewatch])).toEqual([
    [NOW, false],
    [NOW + DAY, true],
  ]);
  expect(view.watches.filter((watch) => watch.at === NOW)).toHaveLength(10);

  for (let tap = 0; tap < 12; tap++) await library.change(title, markNext);
  expect(library.title("a").watches).toHaveLength(20);
  expect(queued(library)).toEqual([]);
});

test("case 20: with 4,300 movies and 530 shows, marks go through during the build and rebuild one show", async () => {
  const first = await openDevice();
  const shows = Array.from({ length: 530 }, (_, index) => show(`show-${index}`, seasons(5)));
  const titles = [...shows, ...Array.from({ length: 4300 }, (_, index) => movie(`movie-${index}`))];
  const started = (title) => (title.type === "show" ? NOW - DAY : undefined);
  await first.apply(
    titles.map((title) => ({
      kind: "title",
      id: title.id,
      fields: { title: refOf(title), addedAt: NOW - 2 * DAY, startedAt: started(title) },
    })),
    { titles },
  );
  await first.change(movie("gone"), addTitle);
  await first.apply([{ kind: "title", id: "gone", remove: true }]);
  await first.saveHead();

  const seen = [];
  const library = await first.restart({
    async whileOpening(opening) {
      seen.push({ ...opening.opening(), front: queued(opening).slice(0, 10) });
      if (seen.length === 3) await opening.change(shows[529], markNext);
    },
  });
  expect(seen[0]).toEqual({
    state: "reading",
    done: 10,
    total: 4830,
    front: queued(first).slice(0, 10),
  });
  expect(seen[3].front[0]).toBe("show-529 S1E2");
  expect(seen.map(({ done }) => done)).toEqual(
    seen.map(({ done }) => done).toSorted((a, b) => a - b),
  );
  expect(library.opening()).toEqual({ state: "open", done: 4830, total: 4830 });

  const before = new Set(library.titles());
  await library.change(shows[7], markNext);
  expect(
    library
      .titles()
      .filter((title) => !before.has(title))
      .map(({ id }) => id),
  ).toEqual(["show-7"]);
});
