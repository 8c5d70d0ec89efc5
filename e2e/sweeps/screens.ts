import { LIST_ID } from "./furnishings";

type Name = string | RegExp;

export interface Screen {
  /** Its file under `src/app`, without the extension. */
  route: string;
  path: string;
  /** The button at `path` that leads to it, for a screen whose link is not known beforehand. */
  through?: Name;
  /** Text that is there once its content is drawn. */
  shows: Name;
  /** Its content is the server's, so without a cached copy it can only explain itself. */
  fromServer?: boolean;
  /** Its content is kept off the device on purpose. */
  neverCached?: boolean;
  /** Seen by a moderator. The other screens are seen signed out. */
  signedIn?: boolean;
  /** Buttons that open a sheet. */
  sheets?: Name[];
}

export const SCREENS: Screen[] = [
  { route: "(tabs)/index", path: "/", shows: "S2E1", sheets: ["Account"] },
  {
    route: "(tabs)/ready",
    path: "/ready",
    shows: "Dr. Strangelove",
    sheets: [/^Sort/, "Genre", "Time"],
  },
  { route: "(tabs)/library", path: "/library", shows: "Dr. Strangelove", sheets: [/^Sort/] },
  {
    route: "(tabs)/library",
    path: "/library?tab=lists",
    shows: "Long films",
    sheets: ["New list"],
  },
  {
    route: "(tabs)/assistant",
    path: "/assistant",
    shows: "like Heat, but shorter",
    sheets: [/^Engine: /, "Assistant menu", /^Similar to/],
  },
  { route: "(tabs)/search", path: "/search", shows: /Popular movies|Find something to watch/ },
  { route: "(tabs)/search", path: "/search?q=heat", shows: "Movie · 1995" },
  {
    route: "title/[id]/index",
    path: "/title/breaking-bad-2008",
    shows: "7 of 62 watched",
    sheets: ["More actions", "Rate", "Add to list", "Add a note"],
  },
  { route: "title/[id]/index", path: "/title/heat-1995", shows: "The diner scene." },
  { route: "title/[id]/index", path: "/title/dr-strangelove-1964", shows: "Where to watch" },
  { route: "title/[id]/index", path: "/title/up-2009", shows: "Where to watch", fromServer: true },
  {
    route: "title/[id]/episode/[season]/[number]",
    path: "/title/breaking-bad-2008/episode/1/2",
    shows: "Rewatches",
  },
  { route: "person/[id]", path: "/person/nm0000199", shows: "Filmography", fromServer: true },
  { route: "buzz", path: "/buzz", shows: "From the catalog", fromServer: true },
  { route: "discover/[shelf]", path: "/discover/popular", shows: "Inception", fromServer: true },
  { route: "picks/[id]", path: "/assistant", through: /^See all/, shows: "“like Heat" },
  { route: "coming-up", path: "/coming-up", shows: "The Long Thaw" },
  { route: "customize-home", path: "/customize-home", shows: "Trending" },
  { route: "not-interested", path: "/not-interested", shows: "Alien" },
  { route: "list/[id]", path: `/list/${LIST_ID}`, shows: "Heat", sheets: ["List options"] },
  { route: "history", path: "/history", shows: "Breaking Bad" },
  { route: "stats", path: "/stats", shows: "Viewing DNA" },
  { route: "recap/[year]", path: "/recap/2027", shows: "Breaking Bad" },
  { route: "add-title", path: "/add-title", shows: "Add to library" },
  { route: "import", path: "/import", shows: "Choose files" },
  { route: "unmatched", path: "/unmatched", shows: "Our Summer" },
  {
    route: "outside-tracker",
    path: "/outside-tracker",
    shows: "MediaTracker",
    sheets: ["Connect"],
  },
  { route: "settings", path: "/settings", shows: "Region", sheets: [/^Region/, /^Erase/] },
  {
    route: "community/index",
    path: "/community",
    shows: "One last job",
    fromServer: true,
    sheets: [/^More: One last job/],
  },
  {
    route: "community/index",
    path: "/community?tab=discussions",
    shows: "3 comments",
    fromServer: true,
  },
  {
    route: "community/index",
    path: "/community?tab=leaderboard",
    shows: "Maximiliana",
    fromServer: true,
  },
  {
    route: "community/list/[id]",
    path: "/community/list/heists",
    shows: "double crosses",
    fromServer: true,
  },
  {
    route: "community/thread/[id]",
    path: "/community/thread/breaking-bad-2008",
    shows: "Worth the slow start.",
    fromServer: true,
    sheets: ["Contains spoilers?"],
  },
  { route: "community/moderation", path: "/community/moderation", shows: "Sign in to see this" },
  { route: "community/blocked", path: "/community/blocked", shows: "Sign in to see this" },
  // Outside a sign-in, it passes the viewer on to Home.
  { route: "signed-in", path: "/signed-in", shows: "S2E1" },
  { route: "+not-found", path: "/no/such/page", shows: "There is nothing at this link" },
  {
    route: "settings",
    path: "/settings",
    signedIn: true,
    shows: "Sign out",
    sheets: ["Change name", "Change password", "Delete my account"],
  },
  {
    route: "community/moderation",
    path: "/community/moderation",
    signedIn: true,
    shows: "1 for abuse",
    neverCached: true,
    fromServer: true,
  },
  {
    route: "community/blocked",
    path: "/community/blocked",
    signedIn: true,
    shows: "Bartholomew",
    fromServer: true,
  },
  {
    route: "community/thread/[id]",
    path: "/community/thread/breaking-bad-2008",
    signedIn: true,
    shows: "Worth the slow start.",
    fromServer: true,
    sheets: [/^More: comment/],
  },
];
