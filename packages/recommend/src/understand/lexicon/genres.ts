import { type Entry, genre, mood, MOVIE, no, SHOW, subject, wishes } from "../meaning";

const COMEDY = genre("Comedy");
const CRIME = genre("Crime");
const DOCUMENTARY = genre("Documentary");
const DRAMA = genre("Drama");
const HORROR = genre("Horror");
const ROMANCE = genre("Romance");
const SCI_FI = genre("Sci-Fi");

/** Kinds of title and genres by their everyday names. A phrase's first wish is what "no ..." rules out. */
export const GENRES: Entry[] = [
  [
    "movie, film, flick, feature, feature film, motion picture, picture, cinema, tv movie",
    wishes(MOVIE),
  ],
  [
    `show, series, tv, television, telly, tv show, tv series, web series, television show, television series,
     serial, program, programme, box set, boxset, binge, bingeable, binge watch, binge worthy,
     bingeworthy, episode, season`,
    wishes(SHOW),
  ],
  ["miniseries, mini series, limited series", wishes(SHOW, { kind: "ended", ended: true })],
  [
    `ended, has ended, a finished, already ended, is finished, thats finished, has finished, already finished,
     completed, concluded, wrapped up, is over, thats over, proper ending`,
    wishes({ kind: "ended", ended: true }),
  ],
  [
    "finished show, finished series, finished tv, complete series",
    wishes({ kind: "ended", ended: true }, SHOW),
  ],
  [
    "still running, still airing, still going, still on, ongoing, currently airing, on the air",
    wishes({ kind: "ended", ended: false }),
  ],

  // Catalogs record neither sound nor colour, so the years stand in for them.
  ["silent, silent era", wishes({ kind: "years", max: 1929 })],
  ["black and white, black n white, b and w", wishes({ kind: "years", max: 1952 })],
  ["turn of the millennium, y2k", wishes({ kind: "years", min: 1998, max: 2002 })],
  ["pre war, prewar", wishes({ kind: "years", max: 1939 })],
  ["two thousands", wishes({ kind: "years", min: 2000, max: 2009 })],
  ["twenty tens", wishes({ kind: "years", min: 2010, max: 2019 })],

  ["action, action packed, shoot em up", wishes(genre("Action"))],
  ["adventure, adventurous", wishes(genre("Adventure"))],
  ["animation, animated, cartoon, cartoony, toon, hand drawn", wishes(genre("Animation"))],
  // Few catalogs name a studio, so ruling one out must not take every cartoon with it.
  ...["Pixar", "Disney", "DreamWorks"].map((studio): Entry => [
    studio.toLowerCase(),
    { ...wishes(genre("Animation"), genre("Family")), negated: [no(subject(studio))] },
  ]),
  ["live action", wishes(no(genre("Animation")))],
  [
    "adult animation, adult cartoon, adult animated",
    wishes(genre("Animation"), no(genre("Family"))),
  ],
  ["comedy, comedic, comical", wishes(COMEDY)],
  ["sitcom, sit com, situation comedy", wishes(COMEDY, SHOW)],
  [
    "romcom, rom com, romantic comedy, romantic comedies, chick flick, romance comedy",
    wishes(ROMANCE, COMEDY),
  ],
  ["dramedy, comedy drama, tragicomedy", wishes(COMEDY, DRAMA)],
  [
    "dark comedy, black comedy, dark humor, dark humour, darkly funny, black humor, black humour",
    wishes(COMEDY, mood("dark")),
  ],
  ["crime, criminal, underworld", wishes(CRIME)],
  ["true crime", wishes(CRIME, DOCUMENTARY)],
  ["procedural, police procedural, cop show, cop drama", wishes(CRIME, SHOW)],
  [
    "documentary, doc, docs, docu, doco, non fiction, nonfiction, no fiction, factual, educational, learn something, teach me something, informative",
    wishes(DOCUMENTARY),
  ],
  ["docuseries, docu series", wishes(DOCUMENTARY, SHOW)],
  ["drama, dramatic, melodrama", wishes(DRAMA)],
  ["soap, soap opera, soapy", wishes(DRAMA, SHOW)],
  [
    `family, family friendly, kid friendly, child friendly, kid, kiddie, kiddo, child, children,
     childrens, toddler, little one, all ages, whole family, family night, grandkid, grandchildren,
     preschooler, youngster, my son, my daughter, niece, nephew, little brother, little sister, little boy, little girl, g rated, rated g, pg rated, rated pg, babysitting`,
    wishes(genre("Family")),
  ],
  [
    "fantasy, fantastical, magical, sword and sorcery, swords and sorcery",
    wishes(genre("Fantasy")),
  ],
  ["noir, film noir, noirish", wishes(genre("Film-Noir"))],
  ["horror, jump scare, jumpscare, chiller", wishes(HORROR)],
  ["slasher", wishes(subject("slashers", ["slasher", "serial killer", "masked killer"]), HORROR)],
  ["creature feature", wishes(subject("monsters", ["monster", "creature"]), HORROR)],
  [
    "musical, sing along, singalong, song and dance, show tunes, singing, singing and dancing, with songs",
    wishes(genre("Musical")),
  ],
  ["mystery, whodunit, whodunnit, who done it, who dun it, mysterious", wishes(genre("Mystery"))],
  [
    "reality, reality tv, reality show, unscripted, trash tv, game show, competition show",
    wishes(genre("Reality")),
  ],
  ["romance, love story, love stories, lovey dovey, mushy, sappy, soppy, kissing", wishes(ROMANCE)],
  ["sci fi, scifi, science fiction, sf, syfy, sy fy, futuristic", wishes(SCI_FI)],
  [
    "period romance",
    wishes(
      ROMANCE,
      subject("period pieces", [
        "period drama",
        "19th century",
        "18th century",
        "victorian",
        "jane austen",
      ]),
    ),
  ],
  ["space opera", wishes(SCI_FI, subject("space", ["space", "galaxy", "starship", "spaceship"]))],
  ["thriller, suspense", wishes(genre("Thriller"))],
  ["war, wartime, warfare, combat", wishes(genre("War"))],
  ["western, cowboy, wild west, old west, gunslinger, spaghetti western", wishes(genre("Western"))],
];

const PROVIDER_NAMES: Record<string, string> = {
  Netflix: "netflix",
  Hulu: "hulu",
  "Prime Video": "prime, prime video, amazon, amazon prime, amazon prime video",
  "Disney+": "disney plus, disneyplus, on disney",
  "Paramount+": "paramount, paramount plus",
  "Apple TV": "apple tv, apple tv plus, appletv, on apple",
  HBO: "hbo, hbo max, on max",
  Peacock: "peacock",
  Crunchyroll: "crunchyroll",
  "BBC iPlayer": "iplayer, bbc iplayer",
  BritBox: "britbox",
  Criterion: "criterion, criterion channel",
  MUBI: "mubi",
  Shudder: "shudder",
  Starz: "starz",
  Showtime: "showtime",
  Tubi: "tubi",
  YouTube: "youtube",
};

export const PROVIDERS = Object.entries(PROVIDER_NAMES).map(([name, phrases]): Entry => [
  phrases,
  wishes({ kind: "provider", anyOf: [name] }),
]);
