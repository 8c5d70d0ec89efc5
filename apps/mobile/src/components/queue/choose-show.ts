import type { Command } from "@/state/library/command";
import { showMenu } from "@/state/menu";
import type { TitleFacts } from "@tracker/library/title-facts";
import type { TrackedTitle } from "@tracker/library/title-view";

const MOST_OFFERED = 30;

/** Asks which of the most recent of these shows an action is for. */
export function chooseShow(
  question: string,
  shows: readonly TrackedTitle[],
  actionFor: (show: TitleFacts) => Command,
) {
  const items = [...shows]
    .sort((a, b) => b.activeAt - a.activeAt)
    .slice(0, MOST_OFFERED)
    .map(({ title }) => ({
      ...actionFor(title),
      label: title.name,
      hint: title.year ? String(title.year) : undefined,
    }));
  showMenu({ title: question, items });
}
