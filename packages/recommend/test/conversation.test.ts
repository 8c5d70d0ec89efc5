import { describe, expect, test } from "vitest";

import { readSessions, withExchange, withSession } from "@tracker/recommend/conversation/sessions";
import { takeTurn } from "@tracker/recommend/conversation/take-turn";

import { namesIn, PORTS, talk, wishesOf } from "./talk";

describe("a follow-up", () => {
  test.each(
    Object.entries({
      "thrillers > only movies > no horror": "Thriller, movie, !Horror",
      "crime films > make it funny": "Crime, movie, ~funny",
      "crime films > make it a drama": "movie, Drama",
      "Tom Hanks > nah make it Al Pacino": "Al Pacino",
      "scary > something lighter": "~light",
      "horror > lighter": "Horror, ~funny",
      "crime movies > saw all these, show others please": "Crime, movie",
      "90s crime > actually the 70s": "Crime, 1970..1979",
      "90s crime > what about comedies?": "1990..1999, Comedy",
      "crime after 1990 > before 2000": "Crime, 1991..1999",
      "Tom Hanks > comedies": "Tom Hanks, Comedy",
      "Tom Hanks > Al Pacino instead": "Al Pacino",
      "thrillers, no horror > horror is fine": "Thriller",
      "90s comedies > forget the 90s": "Comedy",
      "comedies > drop the cartoons": "Comedy, !Animation",
      "90s crime, no horror > a fantasy movie": "!Horror, Fantasy, movie",
      "90s crime, no horror > start over": "",
      "horror > forget that, I want a drama": "Drama",
      "comedies > Similar to Heat > Similar to Big": "Comedy, like Big 1988",
      "like Fargo > no, the 2014 one": "like Fargo 2014",
      "crime > from the 70s > undo that": "Crime",
      "crime > from the 70s > with Pacino > go back > go back": "Crime",
      "crime > with Pacino > scratch that, with Tom Cruise": "Crime, Tom Cruise",
      "crime > from the 70s > horror, no scratch that, with Pacino": "Crime, 1970..1979, Al Pacino",
      "crime > with De Niro > swap De Niro for Pacino": "Crime, Al Pacino",
      "crime with Pacino > ugh, not him": "Crime, !Al Pacino",
      "crime > no horror > or comedy": "Crime, !Horror, !Comedy",
      "crime > 80s > no the 70s": "Crime, 1970..1979",
      "crime under 100 minutes > longer is fine": "Crime",
      "dramas > these are such downers": "Drama, !~sad",
      "thrillers, no crime > crime's fine": "Thriller",
      "like Heat > and jaws": "like Heat 1995, like Jaws 1975",
      "like Heat > and funny": "like Heat 1995, ~funny",
      "horror > or thrillers": "Horror|Thriller",
      "90s crime > a decade earlier": "Crime, 1980..1989",
      "crime movies > no wait make it a show": "Crime, show",
      "horror > nothing gory": "Horror, !#violence",
      "crime > less serious": "Crime, ~light",
      "on netflix > I cancelled netflix, I have hulu": "!Netflix, Hulu",
      "by Michael Mann > more like the first one": "Michael Mann, like Heat 1995",
    }),
  )("%s", async (script, wishes) => {
    expect(wishesOf(await talk(script))).toBe(wishes);
  });

  test("that compares is measured against the seed, or else the last answer", async () => {
    const lengths = async (script: string) =>
      (await talk(script)).result.cards.map(({ title }) => title.runtimeMin!);
    expect(Math.max(...(await lengths("like Big but shorter")))).toBeLessThan(104);
    expect(await lengths("with Tom Hanks > too long")).toEqual([81]);
    expect(await lengths("with Tom Hanks > those look a bit long")).toEqual([81]);
    for (const said of ["newer", "these are all a bit old for me"])
      expect(namesIn(await talk(`with Tom Hanks > ${said}`))).toEqual(["Cast Away"]);
    for (const said of ["oldr", "too modern"])
      expect(namesIn(await talk(`with Tom Hanks > ${said}`))).toEqual(["Big"]);
  });

  test("for different ones repeats nothing, and says when nothing is left", async () => {
    const { result } = await talk("comedies > seen them all");
    expect(result).toMatchObject({ cards: [], obstacle: { exhausted: true } });
  });
});

test('case 21: "No anime" still holds after "Shorter"', async () => {
  expect(namesIn(await talk("cartoons > Shorter"))).toContain("My Neighbor Totoro");
  expect(namesIn(await talk("cartoons > No anime > Shorter"))).toEqual(["Luxo Jr."]);
});

test("a cat-and-mouse thriller is not about cats, and is found as what it is", async () => {
  expect(namesIn(await talk("movies about cats"))).toEqual(["My Neighbor Totoro"]);
  expect(namesIn(await talk("a cat and mouse movie"))).toEqual(["Collateral"]);
});

test('"no sequels" leaves out the series of the seed', async () => {
  expect(namesIn(await talk("like The Godfather"))).toContain("The Godfather: Part II");
  expect(namesIn(await talk("like The Godfather > no sequels"))).not.toContain(
    "The Godfather: Part II",
  );
});

test("a yes drops the wish that was in the way, as its chip does", async () => {
  const stuck = await talk("a Tom Hanks comedy from the 50s");
  expect(stuck.result.cards).toEqual([]);
  expect(wishesOf(await talk("a Tom Hanks comedy from the 50s > yes please"))).toBe(
    "Tom Hanks, Comedy",
  );
  expect(wishesOf(await takeTurn(stuck.conversation, { kind: "drop", indexes: [2] }, PORTS))).toBe(
    "Tom Hanks, Comedy",
  );
});

test.each([
  ["like Purple Shark Wedding", { kind: "unknown-title", said: "Purple Shark Wedding" }],
  ["like The Toy", { kind: "unknown-title", said: "The Toy" }],
  ["like The Tower", { kind: "unknown-title", said: "The Tower" }],
  ["like the hotel", { kind: "unknown-title", said: "the hotel" }],
  ["the shine", { kind: "unknown-title", said: "the shine" }],
  ["like Shriek 2", { kind: "unknown-title", said: "Shriek 2" }],
  ["like Toy Story 5", { kind: "unknown-title", said: "Toy Story 5" }],
  ["like Margo", { kind: "unknown-title", said: "Margo" }],
  ["like Farmo", { kind: "unknown-title", said: "Farmo" }],
  ["like jaws of victory", { kind: "unknown-title", said: "jaws of victory" }],
  ["like Never Too Big", { kind: "unknown-title", said: "Never Too Big" }],
  ["starring Tom Vortigax", { kind: "unknown-person", said: "Tom Vortigax" }],
  ["flurble wibble", { kind: "not-understood" }],
  ["?!", { kind: "not-understood" }],
])("%s gets no cards, and leaves the request as it was", async (prompt, note) => {
  const turn = await talk(`comedies > ${prompt}`);
  expect(turn.notes).toEqual([note]);
  expect(namesIn(turn)).toEqual([]);
  expect(wishesOf(turn)).toBe("Comedy");
});

test("an ambiguous title takes the most popular, and offers the other instead of suggesting it", async () => {
  const turn = await talk("like fargo");
  expect(turn.notes).toMatchObject([
    { kind: "ambiguous", chosen: { year: 1996 }, others: [{ year: 2014 }] },
  ]);
  expect(namesIn(turn)).not.toContain("Fargo");
});

describe("a language model", () => {
  const answering = (answer: object) => ({
    model: async () => JSON.stringify({ type: "any", ...answer }),
  });

  test("fills in what the parser missed, with names that the catalog holds", async () => {
    const model = answering({
      likeTitles: ["Jaws", "The Invented Film"],
      people: ["Nobody Real"],
      genres: ["Thriller"],
    });
    const turn = await talk("that fishy seaside one", model);
    expect(wishesOf(turn)).toBe("Thriller, like Jaws 1975");
    expect(turn.notes).toEqual([]);
  });

  test("cannot undo a stated constraint, from this prompt or an earlier one", async () => {
    const model = answering({ type: "show", genres: ["Horror"], maxMinutes: 300 });
    expect(wishesOf(await talk("a movie under 2 hours, no horror > gnarly crime", model))).toBe(
      "movie, ..119, !Horror, Crime",
    );
  });

  test.each([
    ["prose", async () => "Watch The Invented Film!"],
    ["an unknown genre", async () => '{"type":"any","genres":["Blorp"]}'],
    ["titles of its own", async () => '{"type":"any","answers":["The Invented Film"]}'],
    ["an error", () => Promise.reject(new Error("Too slow"))],
  ])("that answers with %s is passed over, with a notice", async (_, model) => {
    const turn = await talk("comedies", { model });
    expect(wishesOf(turn)).toBe("Comedy");
    expect(turn.notes).toEqual([{ kind: "model-failed" }]);
  });
});

describe("sessions", async () => {
  const turn = await talk("comedies");
  const sessionAt = (time: number) =>
    withExchange(
      undefined,
      {
        id: `${time}`,
        said: "comedies",
        input: { kind: "prompt", text: "comedies" },
        engine: "local",
        ...turn,
      },
      time,
    );

  test("come back from storage newest first, without any from a newer version", () => {
    const stored = JSON.parse(
      JSON.stringify([sessionAt(1), { ...sessionAt(3), format: 2 }, null, sessionAt(2)]),
    );
    expect(readSessions(stored)).toEqual([sessionAt(2), sessionAt(1)]);
  });

  test("make room by letting the oldest go", () => {
    const held = Array.from({ length: 30 }, (_, age) => sessionAt(30 - age));
    expect(withSession(held, sessionAt(31)).expired).toEqual([sessionAt(1)]);
    expect(withSession(held, sessionAt(1)).expired).toEqual([]);
  });
});
