import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { conversationSchema, phrasesSchema } from "@tracker/contract/assistant-turn";

import { PORTS, talk, wishesOf } from "./talk";

const reads = (cases: Record<string, string>) =>
  test.each(Object.entries(cases))("%s", async (prompt, wishes) => {
    expect(wishesOf(await talk(prompt))).toBe(wishes);
  });

describe("genres, moods and subjects", () =>
  reads({
    "ANY GOOD ROM-COMS?": "Romance, Comedy",
    "a sitcom": "Comedy, show",
    "show me whodunits or westerns": "Mystery|Western",
    "somthing like a comdey moive": "Comedy, movie",
    scaaaary: "~scary",
    "a drma": "Drama",
    "cartoons for my 6-year-old": "Animation, Family",
    "a film about a family": "movie, #families",
    "had an awful day, cheer me up": "~uplifting, Comedy",
    "a horror film that is fun": "Horror, movie",
    "something scary for a sleepover": "~scary",
    "zombei movies": "#zombies, movie",
    "a web series": "show",
    "bank job movies": "#heists, movie",
    "sharks!": "#sharks",
    "a comedy to watch with my ogre": "Comedy",
    "🎃👻": "~scary",
    "set in the 80s": "#1980s",
    "on netflix or amazon prime": "Netflix|Prime Video",
    "a series that has ended, rated above 8": "show, ended, score 8",
    "what should I watch tonight?": "",
  }));

describe("years and lengths", () =>
  reads({
    "late '70s": "1975..1979",
    "the eighties or nineties": "1980..1999",
    "late 80s early 90s": "1985..1994",
    "mid to late 90s": "1993..1999",
    "of the years 90": "1990..1999",
    "from '99": "1999..1999",
    "2005ish": "2003..2007",
    "1990-95": "1990..1995",
    "after 2000 but before 2010": "2001..2009",
    "nothing older than 2005": "2005..",
    "the last 5 years": "2022..",
    "under an hour and 45 minutes": "..104",
    "I have two and a half hours": "..150",
    "no more than 1h30": "..90",
    "2+ hours": "120..",
    "between an hour and a half and two hours": "90..120",
  }));

describe("people", () =>
  reads({
    "a kubrick film": "Stanley Kubrick, movie",
    "stan kubrick": "Stanley Kubrick",
    "kubrik in the 80s": "Stanley Kubrick, 1980..1989",
    "with tom hnaks": "Tom Hanks",
    "Pacino and de niro": "Al Pacino, Robert De Niro",
    "Pacino without De Niro": "Al Pacino, !Robert De Niro",
    "sci-fi that Kubrick didn't direct": "Sci-Fi, !Stanley Kubrick",
  }));

describe("negation", () =>
  reads({
    "no horror, crime or war, just a drama": "!Horror, !Crime, !War, Drama",
    "no horror, war, crime": "!Horror, !War, !Crime",
    "no horror, something funny": "!Horror, ~funny",
    "a non-animated family film": "!Animation, Family, movie",
    "comedies, but no war movies": "Comedy, !War",
    "I don't want a movie with Tom Hanks": "!Tom Hanks",
    "I can't stomach war": "!War",
    "I wouldn't say no to a western": "Western",
    "scary but not gory": "~scary, !#violence",
    "horror is a hard no": "!Horror",
    "westerns are boring, give me crime": "!Western, Crime",
    "a western that isn't boring": "Western",
    "isn't there a good western?": "Western",
    "I don't hate horror": "",
    "not another horror movie": "!Horror",
    "crime yes, animation no": "Crime, !Animation",
    "I'd rather sleep than watch a western": "!Western",
    "no horror, it gives me nightmares": "!Horror",
    "not a show": "movie",
    "we cancelled everything except Netflix": "Netflix",
    "I don't want anything but westerns": "Western",
    "no, anything but westerns": "!Western",
    "horror isn't my thing": "!Horror",
    "I don't know, maybe a western": "Western",
    "not too long or scary": "..100, !Horror",
  }));

describe("titles", () =>
  reads({
    "I'm all caught up on Heat": "like Heat 1995",
    "more like scary movie": "like Scary Movie 2000",
    "I'd like a scary movie": "~scary, movie",
    "like 2001": "like 2001: A Space Odyssey 1968",
    "from 2001": "2001..2001",
    "like no country for old men but funnier": "like No Country for Old Men 2007, ~funny",
    "similar to teh godfahter 2": "like The Godfather: Part II 1974",
    "I loved Jaws, Big and the shinning": "like Jaws 1975, like Big 1988, like The Shining 1980",
    "loved Shrek, hated Heat": "like Shrek 2001, !like Heat 1995",
    "like Fargo (2014)": "like Fargo 2014",
    "shows like Fargo": "show, like Fargo 2014",
    "like Colateral": "like Collateral 2004",
    "like the god fathur": "like The Godfather 1972",
    "from the director of Heat": "Michael Mann",
    "a thriller in Fargo": "Thriller, #fargo",
    "on the Shining": "#shining",
    "with the guy from Collateral": "Tom Cruise",
    "shrek for grown ups": "like Shrek 2001, !Family",
    "like lotr": "like The Lord of the Rings: The Two Towers 2002",
  }));

test("only words that may be a name are looked up", async () => {
  const sent: string[] = [];
  const findNames = (phrases: string[]) => {
    sent.push(...phrases);
    return PORTS.findNames(phrases);
  };
  await talk("80s horror films under 90 minutes > I feel sad. Something like Shrek", { findNames });
  expect(sent).toEqual(["something like shrek"]);
});

test("any text gives a turn that the contract accepts", async () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      ...`no not like or and but , . " < + about with by too more Heat Fargo Hanks horror funny show 0 999 1990 90s hours minutes under over shorter older constructor __proto__ ﷺ`.split(
        " ",
      ),
    ),
    fc.string({ unit: "grapheme", maxLength: 6 }),
  );
  const prompt = fc
    .array(fragment, { minLength: 1, maxLength: 14 })
    .map((parts) => parts.join(" "));
  const findNames = (phrases: string[]) => PORTS.findNames(phrasesSchema.parse(phrases));
  await fc.assert(
    fc.asyncProperty(fc.array(prompt, { minLength: 1, maxLength: 3 }), async (prompts) => {
      const { conversation } = await talk(prompts.join(" > "), { findNames });
      expect(conversationSchema.safeParse(conversation).error).toBeUndefined();
    }),
    {
      seed: 4,
      numRuns: 400,
      examples: [
        [[`about ${"ﷺ".repeat(490)}`]],
        [[`like ${"<".repeat(490)}`]],
        [["no 0 minutes", "shorter"]],
      ],
    },
  );
});
