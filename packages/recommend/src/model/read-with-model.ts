import { z } from "zod";

import type { Wish } from "@tracker/contract/assistant-request";
import type { Names } from "@tracker/contract/assistant-turn";
import { foldText } from "@tracker/contract/fold";

import { meaningOf } from "../understand/lexicon/lexicon";
import { genre, mood, subject } from "../understand/meaning";
import { addSeed } from "../understand/read-titles";
import { personWish } from "../understand/read-wishes";
import { asksForSomething, emptyReading, type Reading } from "../understand/reading";
import { isContent, opposite, overlap } from "../understand/wish-logic";
import type { LanguageModel } from "./language-model";
import { INSTRUCTIONS, type ModelReading, modelReadingSchema } from "./model-reading";

type FindNames = (phrases: string[]) => Promise<Names>;

async function ask(model: LanguageModel, prompt: string): Promise<ModelReading | undefined> {
  const schema = { title: "Filters", ...z.toJSONSchema(modelReadingSchema) };
  try {
    const answer = await model({
      instructions: `${INSTRUCTIONS}\n${JSON.stringify(schema)}`,
      prompt,
      schema,
    });
    return modelReadingSchema.parse(JSON.parse(answer));
  } catch {
    return undefined;
  }
}

function subjectWishes(said: string): Wish[] {
  const meaning = meaningOf(said);
  return meaning?.is === "wishes" ? meaning.wishes : [subject(said)];
}

/** Names that the catalog does not hold are dropped, so a model cannot invent one. */
async function toReading(answer: ModelReading, findNames: FindNames): Promise<Reading> {
  const fold = (texts: string[] = []) => texts.map(foldText).filter(Boolean);
  const [titles, people] = [fold(answer.likeTitles), fold(answer.people)];
  const names =
    titles.length + people.length > 0 ? await findNames([...titles, ...people]) : undefined;
  const reading = emptyReading();
  const type = answer.type === "any" ? undefined : answer.type;

  reading.guesses = fold(answer.subjects).flatMap(subjectWishes);
  reading.wishes.push(
    ...(answer.genres ?? []).map((name) => genre(name)),
    ...(answer.notGenres ?? []).flatMap((name) => opposite(genre(name))),
    ...(answer.moods ?? []).map(mood),
    ...reading.guesses,
  );
  if (type) reading.wishes.push({ kind: "type", type });
  if (answer.maxMinutes) reading.wishes.push({ kind: "runtime", max: answer.maxMinutes });
  if (answer.fromYear || answer.toYear) {
    reading.wishes.push({
      kind: "years",
      min: answer.fromYear || undefined,
      max: answer.toYear || undefined,
    });
  }
  for (const name of titles)
    addSeed(reading, names?.titles.filter(({ said }) => said === name) ?? [], type);
  for (const name of people) {
    const matches = names?.people.filter(({ said }) => said === name) ?? [];
    if (matches.length > 0) reading.wishes.push(personWish(matches));
  }
  return reading;
}

/**
 * Lets a model fill in what the parser missed. What the parser read stands, so a model can never undo
 * a stated constraint, and the parser's reading is the answer when the model fails.
 */
export async function readWithModel(
  model: LanguageModel,
  prompt: string,
  parsed: Reading,
  { findNames, earlier }: { findNames: FindNames; earlier: Wish[] },
): Promise<Reading> {
  const isOnlyFollowUp =
    parsed.wishes.length === 0 &&
    parsed.unread.length === 0 &&
    (asksForSomething(parsed) || parsed.agrees || parsed.undoes || parsed.manner === "restart");
  if (isOnlyFollowUp) return parsed;

  const answer = await ask(model, prompt);
  if (!answer) return { ...parsed, notes: [...parsed.notes, { kind: "model-failed" }] };
  const read = await toReading(answer, findNames);

  // A subject that the model named is better than one guessed from loose words.
  const sure = read.wishes.some(isContent)
    ? parsed.wishes.filter((wish) => !parsed.guesses.includes(wish))
    : parsed.wishes;
  const hasBounds = parsed.vague.length + parsed.steps.length > 0;
  const added = read.wishes.filter(
    (wish) =>
      !(hasBounds && (wish.kind === "years" || wish.kind === "runtime")) &&
      !parsed.dropKinds.includes(wish.kind) &&
      !earlier.some((held) => !isContent(held) && overlap(held, wish)) &&
      ![...sure, ...parsed.drops].some(
        (held) => overlap(held, wish) || (held.kind === wish.kind && wish.kind !== "genre"),
      ),
  );
  if (added.length === 0 && sure.length === parsed.wishes.length) return parsed;
  const addsSeed = added.some(({ kind }) => kind === "like");
  return {
    ...parsed,
    wishes: [...added, ...sure],
    guesses: read.guesses.filter((wish) => added.includes(wish)),
    unread: [],
    ...(addsSeed && { seeds: read.seeds, alternatives: read.alternatives, notes: read.notes }),
  };
}
