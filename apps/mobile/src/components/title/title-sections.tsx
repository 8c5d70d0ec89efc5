import { TitleNews } from "@/components/buzz/title-news";
import { DiscussionLink } from "@/components/community/discussion-link";
import { OwnRecords } from "@/components/notes/own-records";
import { BelowFold } from "@/components/ui/below-fold";
import { Text } from "@/components/ui/text";
import type { TitleDetail } from "@tracker/contract/titles";
import { isPrivateId } from "@tracker/library/title-facts";
import type { TitleView } from "@tracker/library/title-view";

import { CastStrip } from "./cast-strip";
import { MoreLikeThis } from "./more-like-this";
import { Providers } from "./providers";
import { Seasons } from "./seasons";

/** A title's page below its plot, in order. */
export function TitleSections({ detail, view }: { detail: TitleDetail; view: TitleView }) {
  const inCatalog = !isPrivateId(detail.id);
  return (
    <>
      {inCatalog && <Providers providers={detail.providers} />}
      {detail.type === "show" && <Seasons detail={detail} view={view} />}
      <BelowFold>
        <OwnRecords title={detail} watches={view.watches.length} />

        {inCatalog && <DiscussionLink titleId={detail.id} />}

        <CastStrip credits={detail.credits} />

        <MoreLikeThis detail={detail} />

        {inCatalog && <TitleNews titleId={detail.id} />}

        {detail.attributions.map((credit) => (
          <Text key={credit} variant="meta" tone="quiet" className="px-4">
            {credit}
          </Text>
        ))}
      </BelowFold>
    </>
  );
}
