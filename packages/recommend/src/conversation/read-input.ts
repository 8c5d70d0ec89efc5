import type { Conversation, Names, TurnInput } from "@tracker/contract/assistant-turn";

import type { LanguageModel } from "../model/language-model";
import { readWithModel } from "../model/read-with-model";
import { wordsOf } from "../names/name-keys";
import { yearOf } from "../rank/filters";
import { phrasesToLookUp } from "../understand/phrases";
import { readPrompt } from "../understand/read-prompt";
import { asksForSomething, emptyReading, type Reading } from "../understand/reading";
import { splitWords } from "../understand/words";

export interface ReadingPorts {
  findNames: (phrases: string[]) => Promise<Names>;
  /** The viewer's date, as `YYYY-MM-DD`. */
  today: string;
  model?: LanguageModel;
}

const NO_NAMES: Names = { titles: [], people: [], keywords: [], words: [] };

export async function readInput(
  input: TurnInput,
  previous: Conversation | undefined,
  ports: ReadingPorts,
): Promise<Reading> {
  if (input.kind === "step") return { ...emptyReading(), steps: [input.step] };
  if (input.kind === "wish") {
    const { wish, insteadOf } = input;
    return {
      ...emptyReading(),
      wishes: [wish],
      ...(insteadOf && { drops: [insteadOf], manner: "add" }),
    };
  }
  if (input.kind === "drop") return emptyReading();

  const words = splitWords(input.text);
  const phrases = phrasesToLookUp(words);
  const names = phrases.length > 0 ? await ports.findNames(phrases) : NO_NAMES;
  const parsed = readPrompt(words, names, yearOf(ports.today), previous);
  if (words.length === 0) parsed.unread.push(input.text);
  const reading = ports.model
    ? await readWithModel(ports.model, input.text, parsed, {
        findNames: ports.findNames,
        earlier: parsed.manner === "restart" ? [] : (previous?.request.wishes ?? []),
      })
    : parsed;
  // Beside what was understood, small talk needs no remark; a word that nobody knows does.
  const isSmallTalk = (said: string) =>
    /(?:ing|ed|ly|^\d\d?)$/.test(said) || wordsOf(said).every((word) => names.words.includes(word));
  return asksForSomething(reading)
    ? { ...reading, unread: reading.unread.filter((said) => !isSmallTalk(said)) }
    : reading;
}
