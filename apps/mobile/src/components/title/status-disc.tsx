import { useLingui } from "@lingui/react/macro";
import IconBookmarkFilled from "@tabler/icons-react-native/IconBookmarkFilled";
import IconCircleCheckFilled from "@tabler/icons-react-native/IconCircleCheckFilled";
import IconEyeFilled from "@tabler/icons-react-native/IconEyeFilled";
import IconPlayerPauseFilled from "@tabler/icons-react-native/IconPlayerPauseFilled";
import IconPlus from "@tabler/icons-react-native/IconPlus";

import { IconButton } from "@/components/ui/icon-button";
import { titleActions } from "@/state/library/title-actions";
import type { TitleSummary } from "@tracker/contract/titles";
import type { TrackedTitle } from "@tracker/library/title-view";

import { statusLabel, statusTone } from "./wording";

export const STATUS_ICONS = {
  planned: IconBookmarkFilled,
  watching: IconEyeFilled,
  completed: IconCircleCheckFilled,
  dropped: IconPlayerPauseFilled,
};

interface Props {
  title: TitleSummary;
  tracked: TrackedTitle | undefined;
  variant: "glass" | "plain";
  onOpenMenu: () => void;
  className?: string;
}

/** Adds a title in one tap; once it is tracked, shows its status and opens its menu. */
export function StatusDisc({ title, tracked, onOpenMenu, ...look }: Props) {
  const { t } = useLingui();
  const { name } = title;
  if (!tracked) {
    return (
      <IconButton
        {...look}
        label={t`Add ${name}`}
        icon={IconPlus}
        onPress={() => titleActions(title).add.onPress()}
      />
    );
  }
  const status = statusLabel(tracked);
  return (
    <IconButton
      {...look}
      label={t`${status}: actions for ${name}`}
      icon={STATUS_ICONS[tracked.status]}
      tone={statusTone(tracked)}
      onPress={onOpenMenu}
    />
  );
}
