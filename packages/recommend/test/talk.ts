import type { Wish } from "@tracker/contract/assistant-request";
import { createCorpus } from "@tracker/recommend/candidates/corpus";
import { toCandidate } from "@tracker/recommend/candidates/to-candidate";
import { takeTurn, type Turn, type TurnPorts } from "@tracker/recommend/conversation/take-turn";
import { recommend } from "@tracker/recommend/rank/recommend";
import { NO_TASTE } from "@tracker/recommend/rank/taste";
import { runAtOnce } from "@tracker/recommend/slices";

/** Name | year | minutes | genres | director | cast | keywords. One with no director is a show. */
const TITLES = `
Heat|1995|170|Crime,Thriller|Michael Mann|Al Pacino,Robert De Niro|heist
Collateral|2004|120|Crime,Thriller|Michael Mann|Tom Cruise|cat-and-mouse
The Godfather|1972|175|Crime,Drama|Francis Ford Coppola|Al Pacino|mafia
The Godfather: Part II|1974|202|Crime,Drama|Francis Ford Coppola|Al Pacino,Robert De Niro|mafia
Scary Movie|2000|88|Comedy|Keenen Ivory Wayans|Anna Faris|parody
2001: A Space Odyssey|1968|149|Sci-Fi|Stanley Kubrick|Keir Dullea|space travel
The Shining|1980|144|Horror|Stanley Kubrick|Jack Nicholson|hotel
No Country for Old Men|2007|122|Crime,Thriller|Joel Coen|Javier Bardem|hitman
Fargo|1996|98|Crime,Comedy|Joel Coen|Frances McDormand|kidnapping
Fargo|2014|55|Crime,Drama|||small town
Jaws|1975|124|Thriller,Horror|Steven Spielberg|Roy Scheider|shark
Big|1988|104|Comedy,Fantasy|Penny Marshall|Tom Hanks|wish
Cast Away|2000|143|Drama|Robert Zemeckis|Tom Hanks|island
Toy Story|1995|81|Animation,Family,Comedy|John Lasseter|Tom Hanks|toy
Shrek|2001|90|Animation,Family,Comedy|Andrew Adamson|Mike Myers|ogre
Spirited Away|2001|125|Animation,Anime,Family|Hayao Miyazaki||spirit
Luxo Jr.|1986|2|Animation|John Lasseter||lamp
My Neighbor Totoro|1988|80|Animation,Anime,Family|Hayao Miyazaki||cat bus
The Lord of the Rings: The Two Towers|2002|179|Fantasy|Peter Jackson|Elijah Wood|quest`;

const candidates = TITLES.trim()
  .split("\n")
  .map((line, rank) => {
    const [name, year, minutes, genres, director, cast, keywords] = line.split("|");
    const credits = [
      ...(director ? [{ name: director, role: "director" as const }] : []),
      ...(cast ? cast.split(",").map((actor) => ({ name: actor, role: "cast" as const })) : []),
    ];
    const facts = {
      name,
      year: Number(year),
      runtimeMin: Number(minutes),
      genres: genres.split(","),
    };
    const about = { keywords: [keywords], plot: `A tale of a ${keywords}.`, credits };
    const type = director ? "movie" : "show";
    return toCandidate(
      { id: `${name} ${year}`, type, popularity: 95 - rank, ...facts, ...about },
      rank,
    );
  });
const { index, add, findNames } = createCorpus();
runAtOnce(add(candidates));

export const PORTS: TurnPorts = {
  today: "2027-03-10",
  findNames: async (phrases) => findNames(phrases),
  recommend: async (request) =>
    recommend({ request, index, taste: NO_TASTE, region: "US", today: "2027-03-10" }),
};

/** Plays prompts, separated by " > ", and gives the last turn. */
export async function talk(script: string, ports: Partial<TurnPorts> = {}): Promise<Turn> {
  let turn: Turn | undefined;
  for (const text of script.split(" > ")) {
    turn = await takeTurn(turn?.conversation, { kind: "prompt", text }, { ...PORTS, ...ports });
  }
  return turn!;
}

function brief(wish: Wish): string {
  if (wish.kind === "type") return wish.type;
  if (wish.kind === "mood") return `~${wish.mood}`;
  if (wish.kind === "subject") return `#${wish.label}`;
  if (wish.kind === "like") return `like ${wish.id}`;
  if (wish.kind === "ended") return wish.ended ? "ended" : "running";
  if (wish.kind === "score") return `score ${wish.min}`;
  return "anyOf" in wish ? wish.anyOf.join("|") : `${wish.min ?? ""}..${wish.max ?? ""}`;
}

/** A turn's wishes in short: "Comedy, !Horror, ~cozy, #heists, 1990..1999". */
export const wishesOf = ({ conversation }: Turn): string =>
  conversation.request.wishes
    .map((wish) => ("not" in wish && wish.not ? "!" : "") + brief(wish))
    .join(", ");

export const namesIn = ({ result }: Turn) => result.cards.map(({ title }) => title.name);
