import { type Entry, phrasesIn, subject, wishes } from "../meaning";

/**
 * One subject a line: `label: ways to ask for it > what catalogs call it`. The label is also a way to
 * ask. Any other subject is searched for in the viewer's own words.
 */
const THEMES = `
heists: robbery, robberies, caper, bank job, stealing, thieves > heist, robbery, bank robber, thief, caper
con artists: con man, con men, conman, grifter, scam, scammer, swindler, hustler > con artist, con man, swindle, grifter, scam, fraud
the mafia: mafia, mob, mobster, gangster, organized crime, organised crime, wise guys > mafia, mobster, gangster, organized crime, crime family, mob boss
serial killers: serial murderer > serial killer, serial murder
detectives: sleuth, private eye, private investigator > detective, private investigator, private eye, sleuth, inspector
police: cop, policeman, law enforcement > police, cop, detective, nypd, lapd
buddy cops: buddy cop > buddy cop, police partner, buddy comedy
spies: spy, espionage, secret agent, spying > spy, espionage, secret agent, cia, mi6, kgb
James Bond: 007, bond > james bond, 007
assassins: hitman, hitmen, hit man, contract killer > assassin, hitman, hit man, contract killer
prison: jail, inmate, prisoner, behind bars > prison, inmate, jail
prison escapes: prison break, jailbreak, escape from prison, escaping prison, escaping from prison, breaking out of prison > prison escape, escape from prison, prison break, escaped convict
the law: legal, lawyer, courtroom, court room, court, trial, attorney, court case > legal, lawyer, courtroom, trial, attorney, court case, jury
drugs: drug dealer, drug dealing, cartel, drug cartel, drug trade, narcotics > drug, cocaine, heroin, cartel
addiction: addict, alcoholism, alcoholic > addiction, addict, alcoholism, alcoholic
stoners: weed, marijuana, pot > stoner, marijuana, cannabis
revenge: vengeance, payback, vendetta > revenge, vengeance, avenge
kidnapping: abduction, kidnapped > kidnapping, abduction, ransom
conspiracies: conspiracy, cover up > conspiracy, cover up
hackers: hacking, cybercrime, cyber crime > hacker, hacking
time travel: time traveling, time travelling, time traveler, time traveller, time machine, back in time, through time, travel in time, travels in time > time travel, time machine, time loop, back in time, time traveler
time loops: same day, repeating day > time loop, same day, relive
space: outer space, astronaut, spaceship, space travel, space exploration, in space, spacecraft > outer space, space travel, astronaut, spaceship, spacecraft, space station, starship, space mission, nasa, space opera
aliens: extraterrestrial, extra terrestrial, ufo, first contact, martian > alien, extraterrestrial, ufo
alien invasions: aliens invading, aliens invade, aliens attack > alien invasion, alien attack, invader
robots: android, cyborg, droid > robot, android, cyborg
artificial intelligence: ai, a i, sentient machine > artificial intelligence, android, supercomputer, sentient
virtual reality: vr, simulation, simulated reality > virtual reality, simulated reality, cyberspace
dystopias: dystopian > dystopia, dystopian, totalitarian
the apocalypse: apocalypse, apocalyptic, post apocalyptic, postapocalyptic, post apocalypse, end of the world, doomsday, world ends > post apocalyptic, apocalypse, end of the world, apocalyptic
parallel worlds: parallel universe, multiverse, alternate reality, alternate universe > parallel world, parallel universe, alternate reality, alternate dimension
pandemics: virus, viruses, epidemic, plague, disease outbreak > virus, epidemic, pandemic, outbreak, plague
disasters: natural disaster, catastrophe > disaster, earthquake, volcano, tornado, tsunami, catastrophe
superheroes: superhero, super hero, super heroes, superpower, super power, caped > superhero, super powers, marvel comic, dc comics
comic books: comic, graphic novel > based on comic, comic book, marvel comic, dc comics, graphic novel
Marvel: mcu > marvel comic, marvel cinematic universe
DC: dc comics > dc comics, dc extended universe
zombies: undead, living dead, zombie apocalypse > zombie, undead, living dead
vampires: bloodsucker > vampire, dracula
werewolves: werewolf > werewolf, werewolves, lycanthrope
ghosts: haunting, haunted, spirits > ghost, haunted, haunting, poltergeist
haunted houses: haunted mansion > haunted house, haunting, haunted
the supernatural: supernatural, paranormal, occult > supernatural, paranormal, ghost, demon, occult
demons: possession, exorcism, demonic, possessed, the devil, satan > demon, possession, exorcism, devil, satan
witches: witch, witchcraft > witch, witchcraft, coven
magic: wizard, sorcery, sorcerer, wizardry > magic, wizard, sorcerer, sorcery
monsters: creature, kaiju, giant monster > monster, creature, kaiju
dinosaurs: dino, t rex > dinosaur, tyrannosaurus
fairy tales: fairytale > fairy tale, fairytale
mythology: myth, greek gods, mythological > mythology, myth, greek god
pirates: swashbuckler, swashbuckling, buccaneer > pirate, swashbuckler
treasure hunts: treasure, treasure hunting, treasure hunter > treasure, treasure hunt, archaeologist
martial arts: kung fu, kungfu, karate, martial artist > martial arts, kung fu, karate
survival: surviving, survive, stranded, castaway, marooned > survival, stranded, castaway, shipwreck, marooned
the sea: ocean, at sea, sailing, underwater, nautical > ocean, sea, sailing, underwater, sailor
cars: car chase, driving > car chase, car race, street race, automobile, driver
racing: car racing, race car, motorsport, formula one, formula 1, f1, nascar, street racing > car race, racing, race car, nascar, formula one
flying: plane, airplane, aviation, pilot, fighter pilot > airplane, pilot, aviation, aircraft
road trips: road movie, roadtrip > road trip, road movie, cross country
World War II: ww2, wwii, ww 2, ww ii, world war 2, world war two, second world war, 2nd world war > world war ii, wwii, second world war, nazi
World War I: ww1, wwi, world war 1, world war one, first world war, great war > world war i, wwi, first world war
the Vietnam War: vietnam, vietnam war > vietnam
the Cold War: cold war > cold war, soviet
the Civil War: civil war, american civil war > civil war, confederate
the Holocaust: holocaust, concentration camp > holocaust, concentration camp, auschwitz
the military: military, army, soldier, marines, navy > military, army, soldier, navy, marine corps
history: historical, historic > history, historical, 19th century, 18th century, 17th century, 16th century, ancient rome, medieval
period pieces: period drama, costume drama, period film,  period movie, victorian, regency > period drama, costume drama, 19th century, 18th century, victorian, jane austen, aristocrat
the Middle Ages: middle ages, medieval, knight > medieval, middle ages, knight, king arthur
ancient Rome: roman empire, romans, gladiators, sword and sandal > ancient rome, roman empire, gladiator
royalty: royal, monarchy, royal family, kings and queens > royalty, monarchy, royal, queen, british monarch
true stories: true story, real story, true events, real events, real life, based on a true story, based on true events, based on real events, really happened, actually happened > based on true story, true story, biography, true events
biographies: biography, biopic, bio pic, biographical, real person, real people > biography, biopic, biographical
books: based on a book, based on books, based on a novel, based on novels, book adaptation, literary > based on novel, based on book, based on young adult novel
politics: political, politician, election, president, white house > politics, political, politician, election, president, senator
journalism: journalist, reporter, newspaper, news, newsroom, the press > journalist, journalism, reporter, newspaper
finance: wall street, stock market, banking, financial, money, stockbroker > wall street, stock market, stockbroker, finance, financial, banker
business: entrepreneur, startup, corporate > business, entrepreneur, corporate, startup
the workplace: workplace, office, office life, coworker > workplace, office, coworker, co worker, boss
gambling: poker, gambler, casinos > gambling, poker, casino, gambler
medicine: medical, doctor, hospital, nurse, surgeon > medical, hospital, surgeon, nurse, physician
mental illness: mental health, madness, insanity > mental illness, schizophrenia, insanity, psychiatric, mental institution, depression
memory loss: amnesia > amnesia, memory loss
grief: loss, grieving, mourning, bereavement > grief, mourning, grieving, bereavement
sports: sport, athlete, sporting, sporty > sport, baseball, basketball, football, boxing, hockey, soccer, athlete
boxing: boxer > boxing, boxer
football: american football, nfl > football, quarterback
soccer: world cup > soccer, world cup
music: musician, band, rock band, rock and roll, rock n roll, singer, rock star > music, musician, rock band, singer, concert, rock and roll
dance: dancing, dancer, ballet > dance, dancer, ballet
art: artist, painter, painting > artist, painter, painting
writers: author, novelist, writing, poet > writer, novelist, author, poet
filmmaking: about hollywood, set in hollywood, making movies, making a movie, movie making, film industry, show business, showbiz > hollywood, filmmaking, film director, movie star, film making
food: cooking, chef, restaurant, baking, culinary, foodie > food, cooking, chef, restaurant, cuisine, baking
nature: wildlife, the natural world, environment > nature, wildlife, environment
animals: pet, talking animal > animal, dog, pet, wildlife
dogs: puppy, puppies, canine > dog, puppy
cats: kitten > cat, kitten
travel: traveling, travelling > travel, traveler
science: scientist, physics > science, scientist, physicist
mathematics: math, maths, mathematician > mathematics, mathematician, math
high school: highschool, high schooler > high school
college: university, campus, frat, fraternity > college, university, fraternity, campus
teenagers: teen, teenage, young adult, ya > teenager, teen, teenage, high school
coming of age: growing up > coming of age, growing up, adolescence, becoming an adult
friendship: best friends, buddy, bromance > friendship, best friend, buddy
families: about family, about a family, about families, family drama, dysfunctional family, family saga > family relationships, dysfunctional family, family
children: about kids, about children, about a kid, about a child, childhood > child, children, childhood
fathers and sons: father and son, father son, dad and son > father son relationship, father and son
mothers and daughters: mother and daughter, mother daughter > mother daughter relationship, mother and daughter
weddings: getting married, bride > wedding, bride
breakups: break up, heartbreak, breaking up > break up, breakup, broken heart, divorce
affairs: infidelity, adultery, cheating > affair, infidelity, adultery
LGBTQ lives: lgbt, lgbtq, queer, gay > gay, lesbian, lgbt, homosexuality, transgender
racism: civil rights, race relations, segregation > racism, civil rights, segregation, racial
religion: religious, faith, god, christian, biblical > religion, faith, priest, church, bible
cults: a cult, sect, cult leader > cult leader, religious cult, sect, satanic cult
women: female lead, strong female lead, female protagonist, strong women, female led, heroine > female protagonist, strong woman, heroine, feminism
Christmas: xmas, holiday, festive, christmassy, santa, holiday season > christmas, santa claus
parodies: parody, spoof > parody, spoof
satire: satirical > satire, satirical
stand-up: standup, stand up comedy, comedy special, comedian > stand up comedy, stand up, comedian
anime: manga, japanese animation, japanese animated, japanese cartoon > anime, manga
Stephen King: steven king > stephen king
Studio Ghibli: ghibli > ghibli, miyazaki
sequels: prequel, spinoff, spin off, franchise > sequel, prequel
stop motion: claymation > stop motion, claymation
independent films: indie, independent, low budget > independent film
neo-noir: neonoir, modern noir > neo noir
video games: videogame, gaming, gamer > video game, gamer
New York: nyc, new york city, manhattan > new york, manhattan, brooklyn
Los Angeles: l a > los angeles
Las Vegas: vegas > las vegas
Britain: british, england, english, uk > british, england, london, britain
France: french > france, french, paris
Italy: italian > italy, italian
Japan: japanese > japan, japanese, tokyo
Korea: korean, k drama, kdrama > korea, korean, seoul
China: chinese > china, chinese, hong kong
India: indian, bollywood > india, bollywood
Germany: german > germany, german, berlin
Spain: spanish > spain, spanish, madrid
Ireland: irish > ireland, irish, dublin
Australia: australian, aussie > australia, australian
Scandinavia: scandinavian, nordic, scandi > sweden, swedish, denmark, danish, norway, norwegian
`;

/** Subjects that shows carry as a genre, which is more exact than their words. */
export const SHOW_GENRES: Record<string, string> = {
  medicine: "Medical",
  "the law": "Legal",
  food: "Food",
  history: "History",
  sports: "Sports",
  music: "Music",
  anime: "Anime",
  nature: "Nature",
  travel: "Travel",
  "the supernatural": "Supernatural",
};

export const SUBJECTS = THEMES.trim()
  .split("\n")
  .map((line): Entry => {
    const [label, asked, terms] = line.split(/: | > /) as [string, string, string];
    const plain = label.toLowerCase().replace("-", " ");
    return [`${plain}, ${asked}`, wishes(subject(label, phrasesIn(terms)))];
  });
