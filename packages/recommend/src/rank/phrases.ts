import type { CandidateIndex, Entry } from "../candidates/candidate-index";
import { keywordTerm } from "../candidates/mentions";
import { stemsOf } from "../candidates/stems";

/** How surely a title is about a phrase, by where the phrase stands. */
const SURENESS = { keyword: 1, genre: 1, inKeyword: 0.7, name: 0.5, plot: 0.45 };

const holds = (stems: string[], phrase: string) => ` ${stems.join(" ")} `.includes(phrase);

function sureness({ title }: Entry, stems: string[], term: string): number {
  const phrase = ` ${stems.join(" ")} `;
  let inLabels = 0;
  for (const keyword of title.keywords) {
    const words = stemsOf(keyword);
    if (!words.includes(stems[0]!)) continue;
    if (keywordTerm(keyword) === term) inLabels = SURENESS.keyword;
    else if (holds(words, phrase)) inLabels = Math.max(inLabels, SURENESS.inKeyword);
  }
  if (title.genres.some((genre) => holds(stemsOf(genre), phrase))) inLabels = SURENESS.genre;
  const inName = holds(stemsOf(title.name), phrase) ? SURENESS.name : 0;
  const inPlot = ` ${title.story.toLowerCase()} `.includes(phrase) ? SURENESS.plot : 0;
  return inLabels + inName + inPlot;
}

/** For each title, by position, the summed evidence that it is about the phrases; 0 for none. */
export function aboutness(index: CandidateIndex, phrases: string[]): Float32Array {
  const evidence = new Float32Array(index.entries.length);
  const seen = new Set<string>();
  for (const phrase of phrases) {
    const stems = stemsOf(phrase);
    const term = keywordTerm(phrase);
    if (stems.length === 0 || seen.has(term)) continue;
    seen.add(term);
    const rarest = stems
      .map((stem) => index.terms.get(stem)?.positions ?? [])
      .reduce((a, b) => (b.length < a.length ? b : a));
    for (const position of rarest) {
      const entry = index.entries[position];
      if (entry) evidence[position]! += sureness(entry, stems, term);
    }
  }
  return evidence;
}

/** From 0 to nearly 1: each further mention adds less. */
export const conviction = (evidence: number) => 1 - Math.exp(-evidence);
