import { afterAll, expect, test } from "vitest";

import { linkStory } from "../src/services/buzz/links/link-story";
import { NOW, startStandIn } from "./stand-in";

const server = await startStandIn({ catalog: "starter" });
afterAll(server.stop);

const linksOf = (wording: string) =>
  linkStory(server.context.catalog, { wording, publishedAt: Date.parse(NOW) });

test.each([
  "It was a long night, and Her Majesty gave up",
  "Up to 40 films were Lost in the archive fire",
  "Lost Season for the Studio as It Gives Up on Her Film",
  "Her film wins big. It stars nobody you know",
  "She was the ‘It’ girl of the film world",
  "Heat wave closes cinemas",
  "Friends say the actor is recovering",
  "The Office Is Dead, Says TV Chief",
  "Fans mourn as breaking bad news arrives",
  "‘Gladiator 7’ trailer lands",
  "Jurassic Park 9 is in the works",
  "‘Heat’ (2031) finds its director",
])("%s links no title", (headline) => expect(linksOf(headline).titleIds).toEqual([]));

test.each([
  ["‘Lost’ Finale Still Divides Fans", "lost-2004"],
  ["Why Breaking Bad still matters", "breaking-bad-2008"],
  ["Severance season 3 starts filming", "severance-2022"],
  ["Al Pacino looks back on Heat and its diner scene", "heat-1995"],
  ["‘Up’ Director Recalls Its First Ten Minutes", "up-2009"],
  ["'The Wire,' twenty years on: the series that lasted", "the-wire-2002"],
  ["A second look at Spider-Man: No Way Home", "spider-man-no-way-home-2021"],
  ["Steve Carell will not return to \uE000The Office\uE001", "the-office-2005"],
])("%s links %s", (headline, id) => expect(linksOf(headline).titleIds).toEqual([id]));

test("a person is linked by their full name only", () => {
  expect(linksOf("Christopher Nolan's next film is a secret").people).toMatchObject([
    { name: "Christopher Nolan" },
  ]);
  expect(linksOf("Nolan meets the lawyer Tom Hanks Smith in court").people).toEqual([]);
});
