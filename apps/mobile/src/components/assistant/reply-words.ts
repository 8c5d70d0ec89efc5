import { plural, t } from "@lingui/core/macro";

import type { Note, Step } from "@tracker/contract/assistant-turn";
import type { Engine, Exchange } from "@tracker/recommend/conversation/sessions";

import { allOf, wishLabel } from "./wish-words";

const A_FEW = 5;

export const engineName = (engine: Engine): string =>
  ({ device: t`On-device`, cloud: t`Cloud`, local: t`Local picks` })[engine];

export const seedNames = ({ conversation }: Exchange): string[] =>
  conversation.request.wishes.flatMap((wish) =>
    wish.kind === "like" && !wish.not ? wish.name : [],
  );

export const quoted = (labels: string[]) => allOf(labels.map((label) => t`“${label}”`));

const stepSentence = (step: Step): string =>
  ({
    shorter: t`These are shorter.`,
    longer: t`These run longer.`,
    newer: t`These are newer.`,
    older: t`These go further back.`,
    different: t`Here's a different set.`,
  })[step];

function obstacleSentence({ conversation, result: { obstacle } }: Exchange): string {
  const labels = obstacle!.wishes.map((index) => wishLabel(conversation.request.wishes[index]!));
  if (obstacle!.exhausted)
    return t`Everything that fits is in your library already, or I've offered it.`;
  if (labels.length === 0) return t`I have no titles to suggest yet.`;
  const what = quoted(obstacle!.together ? labels : labels.slice(0, 1));
  if (conversation.request.wishes.length === 1) return t`I found nothing for ${what}.`;
  return obstacle!.together
    ? t`Nothing fits all of that. ${what} are in the way.`
    : t`Nothing fits all of that. ${what} is in the way.`;
}

function noteSentence(note: Note): string | undefined {
  const said = "said" in note ? note.said : "";
  switch (note.kind) {
    case "not-understood":
      return t`I didn't catch that. Try a genre, a mood, a person or a title you liked, such as “a funny heist movie”.`;
    case "unknown-title":
      return t`I don't know a title called “${said}”. Check the spelling, or tell me what it's like.`;
    case "unknown-person":
      return t`I don't know anyone called “${said}”. Check the spelling, or try their full name.`;
    case "left-out":
      return t`I couldn't match “${said}”, so I left it out.`;
    case "started-over":
      return t`Starting fresh.`;
    default:
      return undefined;
  }
}

function leadSentence(exchange: Exchange): string | undefined {
  const { input, result, conversation } = exchange;
  const count = result.cards.length;
  const seeds = seedNames(exchange);
  if (count === 0) return result.obstacle && obstacleSentence(exchange);
  if (count < A_FEW)
    return t`${plural(count, { one: "Just one title fits.", other: "Just # titles fit." })}`;
  if (input.kind === "step") return stepSentence(input.step);
  if (seeds.length > 0) {
    const names = allOf(seeds);
    return t`If you liked ${names}, try these.`;
  }
  return conversation.request.wishes.length > 0
    ? t`Here's what I'd watch.`
    : t`Here are a few I think you'd enjoy.`;
}

/** What the assistant says above its cards. */
export const replyText = (exchange: Exchange): string =>
  [...exchange.notes.map(noteSentence), leadSentence(exchange)].filter(Boolean).join(" ");

/** Why the answer did not come the way the viewer chose. */
export function engineNotice({ fallback, engine, notes }: Exchange): string | undefined {
  const instead = engine === "device" ? t`the on-device model answered` : t`these are local picks`;
  const notices = [
    fallback &&
      {
        "signed-out": t`Cloud needs you to sign in, so ${instead}.`,
        "not-opted-in": t`Cloud AI is off in Settings, so ${instead}.`,
        refused: t`The server doesn't allow Cloud for your account, so ${instead}.`,
        unreachable: t`Cloud didn't answer, so ${instead}.`,
        "not-ready": t`The on-device model isn't ready, so ${instead}.`,
      }[fallback],
    notes.some(({ kind }) => kind === "model-failed") &&
      t`The language model gave no usable answer, so I read your request without it.`,
  ];
  return notices.filter(Boolean).join(" ") || undefined;
}
