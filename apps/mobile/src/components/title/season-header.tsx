import { useLingui } from "@lingui/react/macro";
import IconChevronDown from "@tabler/icons-react-native/IconChevronDown";
import IconChevronUp from "@tabler/icons-react-native/IconChevronUp";

import { Icon } from "@/components/ui/icon";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Tappable } from "@/components/ui/tappable";
import { Text } from "@/components/ui/text";
import { showSeasonMenu } from "@/state/library/title-menu";
import type { TitleDetail } from "@tracker/contract/titles";

import { seasonLabel } from "./wording";

interface Props {
  title: TitleDetail;
  number: number;
  watched: number;
  total: number;
  isOpen: boolean;
  onOpen: (season: number | undefined) => void;
}

export function SeasonHeader({ title, number, watched, total, isOpen, onOpen }: Props) {
  const { t } = useLingui();
  const name = seasonLabel(number);
  return (
    <Tappable
      label={t`${name}, ${watched} of ${total} watched`}
      aria-expanded={isOpen}
      onPress={() => onOpen(isOpen ? undefined : number)}
      onLongPress={() => showSeasonMenu(title, number)}
      className="min-h-13 flex-row items-center gap-3 px-4 py-2"
    >
      <Text variant="row" className="flex-1">
        {name}
      </Text>
      <Text variant="meta" tone="quiet">
        {watched}/{total}
      </Text>
      <ProgressBar
        value={watched / total}
        tone={watched === total ? "completed" : "accent"}
        className="w-15"
      />
      <Icon icon={isOpen ? IconChevronUp : IconChevronDown} size={16} tone="quiet" />
    </Tappable>
  );
}
