import type { Entry } from "../meaning";

const WORDS = `a an the i im ive id ill me my mine myself we weve were wed us our you your youd youve u ur he
  she him her his hes shes they theyre their it its that thats this there theres here what whats which
  who whos whose when why how is am are was be been being do does did done have had get gets got gotta
  getting go goes going gonna can could would will shall may might to of in on at for from as so if
  then than up out off over under down around through during between within because cause since until
  some any something somethin smth sth anything everything thing things stuff someone somebody everyone
  everybody all both each every few lot lots loads plenty bunch couple several much many most bit little
  tad slightly somewhat very really quite pretty super totally absolutely definitely truly actual real
  properly seriously genuinely extremely kinda kind sorta sort maybe perhaps probably possibly please pls
  plz thanks thank thx hi hey hello yo hmm hm um uh oh ah well now right today tonight tomorrow evening
  night afternoon morning weekend week day sunday saturday friday time watch watching watched see view
  viewing stream streaming available put play playing pick picks find tell list name recommendation
  recommendations rec recs suggestion suggestions idea ideas option options choice title titles result
  results good great nice decent solid cool awesome amazing excellent brilliant fantastic interesting
  entertaining enjoyable worth perfect proper big huge top quality favorites mood feel feels feeling felt
  make makes making made released release came come comes coming take takes taking know knows help
  looking look searching hoping hope thinking trying wants wanted needs bored boring surprise random
  whatever wife husband girlfriend boyfriend partner mom mum dad parents roommate buddies guys people
  person together alone home story stories plot plots theme themed themes genre genres set based era
  period decade year years length runtime running run runs minutes hours way ever even already yet
  again tho suitable appropriate safe friendly full filled packed heavy content scene scenes element
  elements character characters lead leading role cast version original remake part etc start started
  starting finish lets let say said guess suppose honestly basically mostly mainly especially strictly
  exactly particularly possible use own two three five ten number instead back away keeps keep leave
  rated rating ratings ago left spare kill free dinner lunch bed couch sofa flight tired handle stand
  matter matters doing oriented related driven centric focused setting side touch dash hint gives give
  bring throw hit sounds sound seems work works career filmography brothers bros duo hollywood adaptation adaptations toward towards question appeal industry plays acts appears gone stuck before early late direct directed directs
  man woman men women guy girl boy young group life lives world tries try finds finding must becomes
  living falls fall against into across among behind turns happens wrong whole famous experience
  ugh lol lmao haha idk idc imo tbh ngl rn omg btw bro dude mate gf bf fam eps yall anyways anyway
  any1 some1 sum sumthin summat hell damn crap shit heck literally lowkey r y wat wut kthx ty cheers
  times half tier thereabouts yikes month eh ew interest interested desire patience appetite`;

const PHRASES = `dont know, do not know, dunno, no idea, not sure, cant decide, cant sleep, cant wait,
  why not, havent seen, have not seen, havent watched, never seen, not seen, if not, no matter,
  not bad, no worries, nothing to do, show up, to show, can show, my friends, with friends, a friend,
  my friend, some friends, my brother, my sister, my mother, my father, watch next, what next, up next,
  after work, after dinner, after school, this time, of course, right now, at least, or so, or something,
  each other, no one, come over, coming over, look like, sounds like, long time, old friend, real good,
  make sure, not only, at all, good time, by myself, by the way, that like, i think, you think, dont think,
  my best friend, watch on a plane, watch on the plane, watch on the train, year old, years old, year olds, long running, cant go wrong, who doesnt love, who doesnt like,  later tonight, for later,
  earlier today, last night, last week, next week, no one else, please god, oh god, my god, thank god, for gods sake, hear me out, sit through,
  my teenager, my teen, next month, in ages, in a while, in forever,
  in years, in bed, in general, in mind, in particular, in fact, in common, in the end`;

/** Wording that asks for nothing. */
export const FILLERS: Entry[] = [
  [WORDS.split(/\s+/).join(), { is: "filler" }],
  [PHRASES, { is: "filler" }],
];
