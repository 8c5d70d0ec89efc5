import { type Entry, genre, mood, no, phrasesIn, subject, wishes } from "../meaning";

const SEX = subject("sex", ["sex", "nudity", "erotic", "eroticism", "sexual", "seduction"]);
const VIOLENCE = subject(
  "violence",
  phrasesIn("violence, violent, gore, blood, brutality, torture, slasher"),
);

/** Moods and occasions. */
export const FEELINGS: Entry[] = [
  [
    `funny, funnier, funniest, hilarious, laugh, laughing, laughter, humor, humour, humorous,
     witty, silly, sillier, goofy, amusing, giggle, chuckle, joke, crack me up, crack up, slapstick,
     hysterical, zany, wacky, in stitches, laugh til i cry, laugh till i cry,
     laugh until i cry, cry laughing, crying with laughter, die laughing`,
    wishes(mood("funny")),
  ],
  [
    `light, lighter, lighten, lighthearted, light hearted, fun, easy, easygoing, easy going, breezy,
     fluffy, fluff, mindless, brainless, dumb, brain off, turn my brain off, turn off my brain,
     switch off, switch my brain off, no brainer, dont want to think, dont have to think,
     undemanding, low stakes, unwind, hangover, hungover, long day, rough day, hard day, long week,
     rough week, stressed, exhausted, girls night, sleepover, cute, playful, background`,
    wishes(mood("light")),
  ],
  [
    `uplifting, feel good, feelgood, heartwarming, heart warming, happy, happier, cheerful, upbeat,
     cheer me up, cheer up, cheering up, cheer us up, cheer her up, cheer him up, pick me up,
     lift my spirits, lift my mood, lift me up, wholesome, hopeful, optimistic, positive, joyful,
     sweet, smile, life affirming, happy ending, bad day, terrible day, awful day, bad week,
     feeling down, feeling low, feeling blue, feeling sad, feel sad, feel down, im sad, am sad,
     im down, depressed, feel better, got dumped, charming`,
    wishes(mood("uplifting")),
  ],
  [
    "inspiring, inspirational, motivational, motivating, inspire me, inspiration",
    wishes(mood("uplifting"), genre("Drama")),
  ],
  [
    `cozy, cosy, comfort, comforting, comfy, gentle, calm, calming, relax, relaxing, chill, soothing,
     mellow, warm, raining, rainy, blanket, snuggle, rainy day, rainy sunday, rainy afternoon, lazy sunday, sick day, sick in bed,
     home sick, curl up, fall asleep, before bed, bedtime, grandma, grandmother, grandparent`,
    wishes(mood("cozy")),
  ],
  [
    `romantic, date night, first date, a date, my date, valentine, valentines day, anniversary, swoon, swoony,
     fall in love, falling in love, about love, enemies to lovers, friends to lovers, meet cute, steamy, sexy`,
    wishes(mood("romantic")),
  ],
  [
    `sad, sadder, saddest, cry, crying, good cry, tearjerker, tear jerker, tears, weepy, weepie, sob,
     bawl, heartbreaking, heart breaking, heart wrenching, gut wrenching, moving, touching,
     emotional, poignant, tragic, tragedy, melancholy, melancholic, bittersweet, depressing,
     devastating, downer, break my heart`,
    wishes(mood("sad")),
  ],
  ["heavy, heavier", { ...wishes(mood("sad")), negated: [mood("light")] }],
  [
    "serious, more serious",
    { ...wishes(genre("Drama"), no(genre("Comedy"))), negated: [mood("light")] },
  ],
  ["raunchy, crude, rude", { ...wishes(mood("funny")), negated: [no(SEX)] }],
  [
    `dark, darker, gritty, grittier, bleak, grim, disturbing, twisted, edgy, edgier, moody,
     brooding, sinister, messed up, cynical, hard boiled, hardboiled, atmospheric`,
    wishes(mood("dark")),
  ],
  [
    `scary, scarier, scariest, scare, scared, scare me, terrifying, terrify, terrified, frightening,
     frighten, frightened, fright, creepy, creepier, creep me out, creeped out, freaked out, spooked, spooky, spookier, eerie, the creeps, make me jump, make us jump, chills, goosebumps, chilling,
     horrifying, nightmare, nightmare fuel, halloween, spooky season, too scared to sleep, keep me up at night, freak me out, freaky,
     unsettling, spine chilling, hair raising`,
    wishes(mood("scary")),
  ],
  [
    `tense, tenser, tension, suspenseful, gripping, edge of my seat, edge of your seat,
     edge of the seat, edge of our seats, on edge, nail biter, nail biting, nailbiter, intense,
     thrilling, thrill, riveting, white knuckle, stressful, heart pounding, heart racing, pulse racing, pulse pounding, heart pumping, keep me hooked`,
    wishes(mood("tense")),
  ],
  [
    `exciting, adrenaline, fast paced, faster paced, high octane, explosion, explosive, popcorn,
     pumped, pump me up, energetic, high energy, badass, blow up, blowing up, blows up, shootout,
     gunfight, fight scene, stunt, guys night, escapism, escapist, blood pumping`,
    wishes(mood("exciting")),
  ],
  ["epic, sweeping, grand, spectacle, saga, large scale", wishes(mood("epic"))],
  [
    `thoughtful, thought provoking, make me think, makes me think, makes you think, make you think,
     cerebral, smart, smarter, intelligent, intellectual, brainy, deep, deeper, philosophical,
     profound, meaningful, existential, contemplative, slow burn, slow, slower, arthouse, art house,
     artsy, arty`,
    wishes(mood("thoughtful")),
  ],
  [
    `twisty, twist, plot twist, twist ending, mind bending, mindbending, mind bender, mindbender,
     mindfuck, mind fuck, mindf ck, headfuck, mind blowing, blow my mind, mess with my head, messes with your head, mess with my mind, trippy,
     keep me guessing, keeps you guessing, keeps me guessing, puzzle, clever, unpredictable,
     surprise ending, psychological`,
    wishes(mood("twisty")),
  ],
  [
    `quirky, quirkier, offbeat, off beat, weird, weirder, strange, odd, oddball, bizarre, eccentric,
     surreal, absurd, whimsical, unusual, campy, cheesy, cult, cult classic, so bad its good, guilty pleasure`,
    wishes(mood("quirky")),
  ],
  [
    `acclaimed, critically acclaimed, highly rated, high rated, top rated, best rated, well rated,
     higher rated, better rated, highest rated, well reviewed, good reviews, great reviews,
     good ratings, high ratings, best, greatest, finest, masterpiece, award winning, award winner,
     oscar, oscar winning, oscar winner, must see, must watch, all time, essential, prestige, better`,
    wishes(mood("acclaimed")),
  ],
  [
    `popular, famous, well known, mainstream, trending, blockbuster, big hit, crowd pleaser,
     crowd pleasing, iconic`,
    wishes(mood("popular")),
  ],
  [
    `obscure, hidden gem, underrated, lesser known, less known, little known, overlooked, deep cut,
     under the radar, off the beaten path, never heard of, havent heard of, niche`,
    wishes(mood("obscure")),
  ],
  [
    "violent, violence, gore, gory, bloody, blood, brutal, graphic, gruesome",
    // Catalogs seldom label gore, but they do label horror.
    { ...wishes(VIOLENCE), negated: [no(VIOLENCE), no(genre("Horror"))] },
  ],
  ["sex, sex scene, nudity, erotic, explicit, sexual", wishes(SEX)],
  [
    "scare easily, scares easily, easily scared, get scared, gets scared, scaredy cat, squeamish",
    wishes(no(genre("Horror"))),
  ],
  [
    `for adults, for grown ups, for grownups, adults only, kids are asleep, kids are in bed,
     kids went to bed, kids are away, kids are out, kids have gone to bed`,
    wishes(no(genre("Family"))),
  ],
];
