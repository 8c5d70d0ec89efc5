import type { Wish } from "@tracker/contract/assistant-request";
import type { Step } from "@tracker/contract/assistant-turn";

import type { Cue, Entry, Vague } from "../meaning";

const CUES: Record<Cue, string> = {
  not: `no, not, non, nothing, none, never, without, except, excluding, exclude, minus, sans, avoid,
    skip, neither, isnt, arent, wasnt, didnt, dont, doesnt, wont, cant, cannot, shouldnt, anything but,
    everything but, anyone but, anybody but, any genre but, other than, apart from, aside from,
    besides, instead of, rather than, no more, enough, enough with, leave out, leaving out, avoiding, skipping, omit, barring, bar the, take out, cut out,
    filter out, rule out, get rid of, keep out, hold the, stay away from, steer clear of, free of,
    zero, spare me, allergic to, had enough of, done with, so over, im over, had it with, burnt out on,
    burned out on, cancelled, canceled, dont have, havent got, can do without, could do without, pass on, refuse, refuses, refused, objects to,
    last thing i want, last thing i need, last thing we need, if i see one more, if i see another`,
  disliked: `hate, hates, hated, dislikes, dislike, disliked, despise, loathe, detest, cant stand, cannot stand,
    couldnt stand, cant handle, sick of, tired of, bored of, bored with, fed up with, didnt like,
    dont like, doesnt like, do not like, did not like, does not like, didnt enjoy, dont enjoy,
    not a fan of, not a big fan of, not into, isnt into, not keen on, dont care for, unlike`,
  unwanted: `is out, are out, out of it, had nothing to do with, has nothing to do with, free, sucks, suck, bores me, bore me, is boring, are boring,
    isnt my thing, arent my thing, not my thing, not for me, do nothing for me, does nothing for me, leave me cold, leaves me cold, is a no, no thanks, didnt direct, did not direct, didnt make, isnt in, is not in, off the table`,
  too: "too",
  less: "less, fewer, not as, not so, not that, tone down, easy on",
  more: "more, even more, extra",
  like: `like, similar, similar to, simliar to, akin to, resembling, resembles, reminiscent of,
    reminds me of, remind me of, in the vein of, same vein as, in the style of, same style as,
    in the spirit of, in the mold of, along the lines of, on the lines of, a la, such as, close to,
    closer to, comparable to, related to, same as, vibe as, vibes as, vibe of, vibes of, feel as,
    feel of, energy as, mood as, tone as, same itch as, the itch of, poor mans, replacement for, cross between, mix of, mix between, mixture of, blend of,
    as in, for fans of, alternative to, alternatives to, follow up to, inspired by`,
  madeBy: `same director as, same directors as, director of, the director of, the director behind,
    directors of, director behind, creator of,
    creators of, same creator as, same creators as, maker of, makers of, who made, that made,
    who directed, that directed, who did, who created, people behind, team behind, same people as,
    whoever made, whoever directed, whoever did`,
  castOf: `guy from, dude from, girl from, woman from, lady from, actor from, actress from, the actor from,
    star of, stars of, cast of, lead from, same cast as, same actor as, same actors as, same actress as`,
  liked: `love, loves, enjoys, adores, loved, loving, liked, enjoy, enjoyed, enjoying, adore, adored, i like, we like,
    really like, also like, likes, fan of, obsessed with, hooked on, addicted to, into, dug,
    favorite, favourite, fave, fav, finished, just watched, just saw, just seen, rewatched, binged,
    after, miss, blown away by, cant get enough of, cant stop thinking about, more of, think,
    based on, i watched, we watched, i saw, caught up on, caught up with, been watching, got through`,
  seen: "seen, already seen, already saw, already watched, ive watched, have watched",
  alike: `kinda thing, kind of thing, sort of thing, sorta thing, energy, style, esque, ish, vibe, vibes, fans, type, meets, crossed with, mixed with, fan, was great, was amazing,
    was awesome, was brilliant, was so good, was fantastic, was perfect, is great, is amazing,
    is my favorite, is my favourite, is my all time favorite, are my favorites, are my favourites`,
  about: `about, involving, involves, involve, concerning, regarding, dealing with, deals with, set in,
    set on, set at, set during, takes place, take place, taking place, centered on, centred on,
    focused on, revolves around, revolving around, on the subject of, to do with, exploring, where`,
  with: "with, featuring, features, feat, ft, has, having, including, includes",
  starring: "starring, stars, that star, acted by, played by, actor, actress",
  by: "by, directed by, made by, created by, written by, director, filmmaker, from director",
  or: "or, nor, either",
  and: "and, plus, n, x",
  but: "but, though, although, however, yet, while, as long as, so long as, provided",
  want: `want, wanna, need, give me, gimme, show me, show us, find me, get me, looking for, id like,
    would like, wed like, feel like, feeling like, in the mood, prefer, preferably, ideally,
    recommend, suggest, fancy, craving, lets, up for, id love, would love, wouldnt say no to, wont say no to,
    cant say no to, wouldnt mind, would not mind, not opposed to, not against, go for, down for, nothing beats,
    cant beat, nothing better than, theres nothing like, never get tired of, never tire of, never get sick of,
    never say no to, dont you have, havent you got, isnt there, arent there, cant you, why dont, dont suppose`,
  whatever: `dont mind, do not mind, dont care, dont care about, doesnt have to be, dont have to be,
    doesnt need to be, need not be, not necessarily, no need for, regardless of, allow, include`,
  allowed:
    "is fine, are fine, is ok, are ok, is okay, are okay, is allowed, are allowed, is no problem, are no problem, is not a problem, isnt a problem, isnt bad, arent bad",
  drop: "forget, forget about, drop, remove, lose, ditch, ignore, scrap, never mind the, nevermind the",
  add: `also, only, just, make it, make them, add, as well, ones, one, those, them, these,
    narrow, keep, same, still, filter, limit, restrict, stick to, must, should, has to`,
  swap: `make that, replace, trade, actually, instead, rather, i meant, i mean, i said, how about, what about, switch, switch to,
    change, change to, swap, on second thought, second thoughts, sorry, oops, wait, try`,
  restart: `start over, starting over, start again, start fresh, start afresh, from scratch, restart,
    reset, clear, forget it, forget all, forget everything,
    forget about it, forget those, forget this, new search, new request, new topic, new idea, different idea, different question, new question, new plan, forget what i said,
    changed my mind, change of plan, completely different, totally different, entirely different,
    something else entirely, clean slate, begin again`,
  undo: `undo, undo that, go back, back to before, back to the previous, back to the last, revert,
    take that back, better before, put it back, change it back, switch back, previous results, previous ones, previous list, the ones before, what i had before,
    what you had before, as it was, how it was, forget that, forget about that,
    never mind, nevermind, nvm, scratch that, scrap that, cancel that, ignore that`,
  yes: "yes, yeah, yep, yup, sure, ok, okay, fine, go ahead, do it, drop it, drop that, alright",
};

const STEPS: Record<Step, string> = {
  shorter: "shorter, quicker, briefer, less time, shorter runtime",
  longer: "longer, lengthier",
  newer: "newer, later, fresher",
  older: "older, earlier, further back",
  different: `different, other, others, else, another, next, again, alternatives, more options,
    more results, more suggestions, show more, show me more, any more, anymore, keep going, keep em coming, keep them coming, refresh,
    shuffle, new ones, fresh ones, new batch, new list, new suggestions, none of these, none of those,
    none of them, not these, not those, seen those, seen these, seen them, seen all, seen it, seen most,
    seen em, watched those, watched these, watched them, watched all, saw those, saw them, try again,
    dont like these, dont like those, dont like any, nope, meh, nah`,
};

const VAGUE: Record<Vague, string> = {
  short: `short, shortish, quick, brief, bite sized, bite size, snappy, dont have much time, dont have that much time, dont have time, no time, pressed for time,
    dont have long, dont have a lot of time, havent got long, not much time, little time,
    short on time, in a hurry, lunch break`,
  long: "long, lengthy, drag, drags, drag on, drags on, overlong, whole evening, whole night, all afternoon, all evening",
  recent: `recent, recently, new, newest, latest, newish, brand new, up to date, new release, current, lately,
    just came out, last few years, past few years, recent years, last couple of years`,
  old: `old, oldie, oldies, classic, classics, vintage, old school, oldschool, retro, golden age, old fashioned,
    old hollywood, dated, ancient`,
};

const ANY: [string, Wish["kind"][]][] = [
  [
    `any length, any runtime, the length, the runtime, time limit, length limit, runtime limit,
     length doesnt matter, runtime doesnt matter, however long, how long`,
    ["runtime"],
  ],
  [
    `any year, any decade, any era, any time period, any age, the year, the decade, the era,
     year doesnt matter, decade doesnt matter, whenever, how old`,
    ["years"],
  ],
  ["any genre, the genre, genre doesnt matter", ["genre", "mood"]],
  ["any service, any platform, any provider, any streaming service, anywhere", ["provider"]],
  [
    "he doesnt have to, she doesnt have to, any actor, any director, anyone, the actor, the director",
    ["person"],
  ],
];

const ORDINALS = "first 1st, second 2nd, third 3rd, fourth 4th, fifth 5th".split(", ");

const entriesOf = <Key extends string>(table: Record<Key, string>) =>
  Object.entries(table) as [Key, string][];

export const GRAMMAR: Entry[] = [
  ...entriesOf(CUES).map(([cue, phrases]): Entry => [phrases, { is: "cue", cue }]),
  ...entriesOf(STEPS).map(([step, phrases]): Entry => [phrases, { is: "step", step }]),
  ...entriesOf(VAGUE).map(([vague, phrases]): Entry => [phrases, { is: "vague", vague }]),
  ...ANY.map(([phrases, kinds]): Entry => [phrases, { is: "any", kinds }]),
  ...ORDINALS.map((forms, index): Entry => {
    const phrases = forms
      .split(" ")
      .flatMap((form) => [`the ${form}`, `${form} one`, `the ${form} one`]);
    return [[...phrases, `number ${index + 1}`].join(), { is: "ordinal", index }];
  }),
  [
    "decade earlier, decade before, decade back, previous decade, decade before that, decade older, down a decade, back a decade",
    { is: "shift", years: -10 },
  ],
  [
    "decade later, decade after, next decade, following decade, decade after that, decade newer, up a decade, forward a decade",
    { is: "shift", years: 10 },
  ],
  [
    `not him, not her, without him, without her, anyone else, anybody else, someone else, somebody else,
     anyone but him, anyone but her, enough of him, enough of her, sick of him, sick of her,
     different actor, another actor, different director, another director`,
    { is: "other-people" },
  ],
  ["the top one, that one", { is: "ordinal", index: 0 }],
];
