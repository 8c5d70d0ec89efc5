import type { Wish } from "@tracker/contract/assistant-request";
import { addTitles, createIndex } from "@tracker/recommend/candidates/candidate-index";
import { toCandidate } from "@tracker/recommend/candidates/to-candidate";
import { type Question, recommend } from "@tracker/recommend/rank/recommend";
import { NO_TASTE } from "@tracker/recommend/rank/taste";
import { runAtOnce } from "@tracker/recommend/slices";

/** Name | year | genres | people, the director first | keywords | plot. Without people it is a show. */
const LINES = `
Toy Box|1995|Animation,Comedy,Family|Jo Lass,Tim Ames,Tom Hart,Don Rice|toy,friendship|Toys come alive in a bedroom.
Toy Box 2|1999|Animation,Comedy,Family|Jo Lass,Tim Ames,Tom Hart,Don Rice|toy,friendship|Toys rescue a stolen cowboy.
Toy Box 3|2010|Animation,Comedy,Family|Lee Ulm,Tim Ames,Tom Hart,Don Rice|toy,friendship|Toys escape a nursery.
Toy Box: The Attic|2019|Animation,Comedy,Family|Jo Cole,Tim Ames,Tom Hart|toy|Toys find a new home.
Ant Hill|1998|Animation,Comedy,Family|Al Stan,Dave Fox|insect,friendship|An animal kingdom in the grass.
Cold Vault|1995|Crime,Thriller|Mia Mann,Al Pace,Rob Nero|heist,los angeles|A detective hunts a crew of thieves.
Night Fare|2004|Crime,Thriller|Mia Mann,Tom Cross|hitman,los angeles|A cab driver carries a killer.
Bank Street|2010|Crime,Thriller|Ben Alder,Jon Hamm|heist|Robbers plan one last robbery.
Loose Change|1998|Crime,Comedy|Guy Rich,Jay Stat|heist|Four fools rob the wrong house.
Paris in June|2001|Romance,Comedy|Jean Jeu,Aud Tau|paris|A shy waitress falls in love.
Two Letters|2004|Romance,Drama|Nick Cass,Ray Gos|love letter|An old man reads of a lost love.
The Cellar|2005|Horror|Neil Marsh,Sha Mac|monster|Friends wake a creature underground.
Mud|1930|War,Drama|Lew Mile,Lew Air|world war i|Schoolboys go to the trenches.
The Beach Head|1998|War,Drama|Sam Spiel,Tom Hart|world war ii|Soldiers search for one man.
Again and Again|1993|Comedy,Fantasy|Hal Ram,Bill Mur||A weatherman travels through time.
Spirit Bath|2001|Animation,Fantasy|Hay Miya,Rumi Hi|anime|A girl works in a bathhouse.
Blue Cook|2008|Crime,Drama|||A teacher makes drugs for a cartel, selling drugs across the border.
The Lawyer|2015|Crime,Drama|||This prequel to Blue Cook follows a small lawyer.
Powder|2015||||A cartel floods a city with cocaine and a detective hunts its killer.
Flatmates|1994|Comedy,Romance|||Six friends fall in love in a cafe.
Next Summer|2028|Comedy|Ann Soon,Bo Late|beach|Friends go on holiday.`;

export const TITLES = LINES.trim()
  .split("\n")
  .map((line, rank) => {
    const [name, year, genres, people, keywords, plot] = line.split("|");
    const list = (text: string) => (text ? text.split(",") : []);
    const credits = list(people).map((person, at) => ({
      name: person,
      role: at ? "cast" : "director",
    }));
    const facts = { id: name, name, type: people ? "movie" : "show", year: Number(year) };
    return toCandidate(
      {
        ...facts,
        genres: list(genres),
        keywords: list(keywords),
        runtimeMin: rank % 4 === 3 ? undefined : 80 + 5 * rank,
        providers: rank % 3 === 0 ? { US: ["Paramount+"], GB: ["Netflix"] } : undefined,
        plot,
        credits,
      },
      rank,
    );
  });

export const index = createIndex();
runAtOnce(addTitles(index, TITLES));

const PLACE = { region: "US", today: "2027-03-10" };
export const like = (name: string): Wish => ({ kind: "like", id: name, name, year: 2000 });

export const pick = (wishes: Wish[], more: Partial<Question> = {}) =>
  recommend({ request: { wishes, excludeIds: [] }, taste: NO_TASTE, index, ...PLACE, ...more });

export const namesFor = (...question: Parameters<typeof pick>) =>
  pick(...question).cards.map(({ title }) => title.name);
