import { t } from "@lingui/core/macro";
import IconEyeCheck from "@tabler/icons-react-native/IconEyeCheck";
import IconSparkles from "@tabler/icons-react-native/IconSparkles";
import IconThumbDown from "@tabler/icons-react-native/IconThumbDown";
import { useAtomValue } from "jotai";

import { askForLike } from "@/state/assistant/ask";
import { dismissedAtom } from "@/state/library/atoms";
import { command } from "@/state/library/command";
import { editLibrary } from "@/state/library/perform";
import { titleActions } from "@/state/library/title-actions";
import type { TitleSummary } from "@tracker/contract/titles";
import { dismiss } from "@tracker/library/interests";
import type { Exchange } from "@tracker/recommend/conversation/sessions";

import { reasonLine } from "./reason-words";
import { seedNames } from "./reply-words";

export interface Pick {
  title: TitleSummary;
  reason: string;
}

/** An answer's cards in words, less any that the viewer has since turned down. */
export function usePicks(exchange: Exchange): Pick[] {
  const dismissed = new Set(useAtomValue(dismissedAtom).map(({ id }) => id));
  const seeds = seedNames(exchange);
  return exchange.result.cards
    .filter(({ title }) => !dismissed.has(title.id))
    .map(({ title, reasons }) => ({
      title,
      reason: reasonLine(reasons, seeds.length === 1 ? seeds[0] : undefined),
    }));
}

export function pickActions(title: TitleSummary) {
  const { name } = title;
  return {
    seen: command(t`Seen it`, IconEyeCheck, () => titleActions(title).markWatched.onPress()),
    more: command(t`More like this`, IconSparkles, () => askForLike(title)),
    dismiss: command(t`Not interested`, IconThumbDown, () =>
      editLibrary([dismiss(title, Date.now())], t`${name} won't be suggested again`),
    ),
  };
}
