// A library with something on every screen, long names included.

import { addTitle, rateTitle, setFavorite, setNote } from "@tracker/library/actions/choices";
import { markSeason, markTitle } from "@tracker/library/actions/marks";
import { privateId } from "@tracker/library/title-facts";

export const LIST_ID = "0b0e6c1e-5a52-4c7e-9a55-1f4f3f6c2d10";
const AT = Date.parse("2027-03-01T12:00:00Z");
const HEAT = { type: "movie", name: "Heat", year: 1995 };

export const TRACKING = [
  ["breaking-bad-2008", markSeason(1)],
  ["dr-strangelove-1964", addTitle],
  ["harbor-lights-2026", markSeason(1)],
  ["the-long-thaw-2027", addTitle],
  ["chernobyl-2019", markTitle()],
  ["heat-1995", markTitle(), rateTitle(9), setFavorite(true), setNote("The diner scene.")],
];

export const EDITS = [
  {
    kind: "list",
    id: LIST_ID,
    fields: { name: "Long films for rainy Sunday afternoons with the family", createdAt: AT },
    entries: { "heat-1995": { title: HEAT, order: 1, addedAt: AT } },
  },
  {
    kind: "dismissal",
    id: "alien-1979",
    fields: { title: { type: "movie", name: "Alien", year: 1979 }, dismissedAt: AT },
  },
  {
    kind: "title",
    id: privateId("holiday"),
    fields: {
      title: { type: "movie", name: "Our Summer in Llanfairpwllgwyngyll", year: 2019 },
      addedAt: AT - 86_400_000,
      origin: "manual",
    },
  },
];
