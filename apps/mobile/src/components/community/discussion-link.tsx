import { useLingui } from "@lingui/react/macro";
import IconMessages from "@tabler/icons-react-native/IconMessages";
import { useQuery } from "@tanstack/react-query";

import { Row, RowGroup } from "@/components/ui/row-group";
import { openThread } from "@/state/community/links";
import { threadQuery } from "@/state/community/queries";
import type { Position } from "@tracker/contract/records";

import { preloadScreens } from "./lazy-screen";
import { commentCount } from "./wording";

/** Leads from a catalog title's page, or an episode's, to the title's thread. It quotes no comment. */
export function DiscussionLink({ titleId, episode }: { titleId: string; episode?: Position }) {
  const { t } = useLingui();
  const count = useQuery(threadQuery(titleId)).data?.commentCount;
  return (
    <RowGroup>
      <Row
        icon={IconMessages}
        label={t`Discussion`}
        value={count ? commentCount(count) : undefined}
        onPressIn={preloadScreens}
        onPress={() => openThread(titleId, episode)}
      />
    </RowGroup>
  );
}
