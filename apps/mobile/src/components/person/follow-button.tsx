import { useLingui } from "@lingui/react/macro";
import IconCheck from "@tabler/icons-react-native/IconCheck";
import IconUserPlus from "@tabler/icons-react-native/IconUserPlus";
import { useAtomValue } from "jotai";

import { Button } from "@/components/ui/button";
import { followedPeopleAtom, setFollowing } from "@/state/followed-people";
import type { PersonSummary } from "@tracker/contract/people";

/** `inRow` is for a list, where it is quieter and names its person to screen readers. */
export function FollowButton({ person, inRow }: { person: PersonSummary; inRow?: boolean }) {
  const { t } = useLingui();
  const isFollowed = useAtomValue(followedPeopleAtom).some(({ id }) => id === person.id);
  const label = isFollowed ? t`Following` : t`Follow`;
  const icon = isFollowed ? IconCheck : IconUserPlus;
  const unfollowedLook = inRow ? "plain" : "solid";
  return (
    <Button
      small={inRow}
      label={label}
      meaning={isFollowed}
      aria-label={inRow ? `${label} ${person.name}` : undefined}
      icon={inRow ? undefined : icon}
      variant={isFollowed ? "tinted" : unfollowedLook}
      onPress={() => setFollowing(person, !isFollowed)}
    />
  );
}
