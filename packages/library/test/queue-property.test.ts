import fc from "fast-check";
import { expect, test } from "vitest";

import * as choices from "@tracker/library/actions/choices";
import * as marks from "@tracker/library/actions/marks";
import * as rewatches from "@tracker/library/actions/rewatches";
import { buildQueue, DEFAULT_SORT, QUEUE_SORT_KEYS } from "@tracker/library/queue";
import { factsOf } from "@tracker/library/title-facts";
import { isTracked, viewTitle } from "@tracker/library/title-view";

import { DAY, NOW, openDevice, queued } from "./support/device";
import { episode, movie, show } from "./support/titles";

const iso = (days) => new Date(NOW + days * DAY).toISOString();
const dates = fc.oneof(
  {
    weight: 4,
    arbitrary: fc
      .integer({ min: -20, max: 8 })
      .map((days) => ({ airDate: iso(days).slice(0, 10) })),
  },
  fc
    .integer({ min: -48, max: 96 })
    .map((hours) => ({ airDate: iso(0).slice(0, 10), airsAt: iso(hours / 24) })),
  fc.record({
    airDate: fc.constantFrom(undefined, "2026", "2027"),
    released: fc.constantFrom(undefined, true),
  }),
);

/** Ids are dealt from a shuffled pack, so a new list renumbers, merges and adds episodes. */
const episodeList = fc
  .tuple(
    fc.subarray([
      [0, 1],
      [1, 1],
      [1, 2],
      [1, 3],
      [2, 1],
      [2, 2],
    ]),
    fc.shuffledSubarray([..."abcdefg"], { minLength: 6 }),
    fc.array(dates, { minLength: 6, maxLength: 6 }),
  )
  .map(([places, ids, when]) =>
    places.map(([season, number], index) =>
      episode(season, number, { id: ids[index], ...when[index] }),
    ),
  );
const showFacts = fc.record({ episodes: episodeList, ended: fc.boolean() });

const pickFrom = (list, roll) => list[roll % list.length];
const onEpisode = (action) => (roll) => (view, context) => {
  const target = pickFrom(view.title.episodes, roll);
  return target && action(target)(view, context);
};
const onWatch = (action) => (roll) => (view, context) =>
  action(pickFrom(view.watches, roll)?.key, roll)(view, context);
const forShows = (action) => (view, context) =>
  view.title.type === "show" ? action(view, context) : undefined;

const ACTIONS = {
  add: () => choices.addTitle,
  remove: () => choices.removeTitle,
  drop: () => choices.dropTitle,
  resume: () => choices.resumeTitle,
  start: () => choices.startWatching,
  next: () => marks.markNext,
  all: () => marks.markTitle(),
  none: () => marks.unmarkTitle,
  specials: (roll) => choices.includeSpecials(roll % 2 === 0),
  counts: (roll) => forShows(choices.setEpisodeCounts([{ season: 1, count: roll % 3 }])),
  season: (roll) => marks.markSeason(roll % 3),
  unseason: (roll) => forShows(marks.unmarkSeason(roll % 3)),
  mark: onEpisode(marks.markEpisode),
  unmark: onEpisode(marks.unmarkEpisode),
  again: onEpisode(marks.addWatch),
  earlier: onEpisode(marks.markEarlier),
  from: onEpisode(choices.startFrom),
  redate: onWatch((key, roll) =>
    rewatches.changeWatchDate(key, roll % 4 ? NOW - roll * DAY : null),
  ),
  erase: onWatch(rewatches.removeWatch),
  series: () => rewatches.rewatchSeries,
  follow: () => rewatches.followRewatch(true),
};

const step = fc.oneof(
  {
    weight: 10,
    arbitrary: fc.record({
      act: fc.constantFrom(...Object.keys(ACTIONS), "next", "next", "all", "series", "follow"),
      title: fc.nat(4),
      roll: fc.nat(60),
      undo: fc.nat(4).map((roll) => roll === 0),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      hours: fc.oneof(fc.integer({ min: -60, max: 120 }), fc.constant(8000)),
      zone: fc.constantFrom("UTC", "Pacific/Kiritimati", "Pacific/Pago_Pago"),
    }),
  },
  fc.record({ catalog: showFacts, title: fc.nat(2) }),
  fc.record({
    sort: fc.record({ by: fc.constantFrom(...QUEUE_SORT_KEYS), descending: fc.boolean() }),
  }),
);

/** The written rule for a show's next episode, in the slowest and plainest way. */
function plainNext({ title, record, specials, start }, { now, today }) {
  const dated = (e) => e.airsAt || e.airDate?.length === 10;
  const outByItself = (e) =>
    e.airsAt
      ? Date.parse(e.airsAt) <= now
      : dated(e)
        ? e.airDate <= today
        : e.released || e.airDate < today.slice(0, 4);
  const rank = (e) => e.season * 100 + e.number;
  const aired = (e) =>
    outByItself(e) ||
    (!dated(e) &&
      (title.ended ||
        title.episodes.some((o) => o.season > 0 && rank(o) > rank(e) && outByItself(o))));
  const watched = (e) =>
    Object.entries(record.entries ?? {}).some(
      ([key, [, watch]]) =>
        watch &&
        (title.episodes.some(({ id }) => id === watch.episodeId)
          ? watch.episodeId === e.id
          : key.startsWith(`${e.season}:${e.number}/`)),
    );
  return title.episodes.find(
    (e) =>
      (e.season === 0 ? specials : !start || rank(e) >= rank(start)) && aired(e) && !watched(e),
  );
}

const visible = (view) =>
  view && [
    view.status,
    view.next?.id,
    view.progress,
    view.activeAt,
    view.seriesRewatchCount,
    view.watches.map(({ key, at }) => `${key} ${at}`).toSorted(),
  ];
const everything = (library) =>
  Object.fromEntries(library.titles().map((view) => [view.id, visible(view)]));

test("through random actions, clock moves and catalog changes, the queue equals a recomputation and a restart", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(showFacts, { minLength: 3, maxLength: 3 }),
      fc.array(step, { maxLength: 60, size: "max" }),
      async (shows, steps) => {
        const catalog = [
          ...shows.map(({ episodes, ended }, index) => show(`show-${index}`, episodes, { ended })),
          movie("old"),
          movie("soon", { year: 2027, releaseDate: "2027-03-12" }),
        ];
        const library = await openDevice({ clock: { now: NOW, zone: "UTC" } });
        let sort = DEFAULT_SORT;
        for (const move of steps) {
          if (move.act) {
            const before = everything(library);
            const outcome = await library.change(catalog[move.title], ACTIONS[move.act](move.roll));
            if (outcome && move.undo) await library.apply(outcome.undo);
            const id = catalog[move.title].id;
            const untouched = move.undo ? before : { ...before, [id]: visible(library.title(id)) };
            expect(everything(library)).toEqual(untouched);
          } else if (move.catalog) {
            const held = catalog[move.title];
            catalog[move.title] = { ...held, ...move.catalog, revision: held.revision + 1 };
            await library.saveDetails([catalog[move.title]]);
          } else if (move.sort) library.setSort((sort = move.sort));
          else library.travel(library.clock.now + (move.hours * DAY) / 24, move.zone);

          const moment = library.moment();
          const views = library
            .records("title")
            .map((record) =>
              viewTitle(record, factsOf(catalog.find(({ id }) => id === record.id)), moment),
            );
          expect(library.queue().map(visible)).toEqual(
            buildQueue(views.filter(isTracked), sort).map(visible),
          );
          expect(queued(library)).toEqual(
            queued({ queue: () => buildQueue(views.filter(isTracked), sort) }),
          );
          const followed = library.titles().filter((view) => !view.rewatching);
          expect(followed.map((view) => view.next?.id)).toEqual(
            followed.map((view) => plainNext(view, moment)?.id),
          );
          expect(
            library.titles().filter(({ progress }) => progress.watched > progress.total),
          ).toEqual([]);
        }
        const restarted = await library.restart({ sort });
        expect(queued(restarted)).toEqual(queued(library));
        expect(everything(restarted)).toEqual(everything(library));
      },
    ),
    { seed: 20_270_310, numRuns: Number(process.env.PROPERTY_RUNS ?? 300) },
  );
});
