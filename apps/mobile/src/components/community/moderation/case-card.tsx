import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { openPublicList } from "@/state/community/links";
import { decide } from "@/state/community/moderation";
import type { PublicList } from "@tracker/contract/community/lists";
import type { Case } from "@tracker/contract/community/moderation";

import { Byline } from "../byline";
import { CommentText } from "../discussions/comment-text";
import { HiddenNotice } from "../hidden-notice";
import { SpoilerCover } from "../spoiler-cover";

function ListText({ list }: { list: PublicList }) {
  const { t } = useLingui();
  return (
    <>
      <Text variant="heading">{list.name}</Text>
      {list.description && <Text selectable>{list.description}</Text>}
      <Button
        small
        variant="ghost"
        label={t`See its titles`}
        className="-my-2 -ml-3 self-start"
        onPress={() => openPublicList(list.id)}
      />
    </>
  );
}

/** A reported comment or list. Moderators have shows to finish too, so alleged spoilers are covered. */
export function CaseCard({ item }: { item: Case }) {
  const { t } = useLingui();
  const { kind, post, reports } = item;
  const target = { kind, id: post.id };
  const name = item.kind === "comment" ? item.title?.name : undefined;
  const place = kind === "list" ? t`Public list` : name ? t`Comment on ${name}` : t`Comment`;
  const charges = [
    reports.abuse > 0 && plural(reports.abuse, { one: "# for abuse", other: "# for abuse" }),
    reports.spoilers > 0 &&
      plural(reports.spoilers, { one: "# for spoilers", other: "# for spoilers" }),
  ].filter((label) => label !== false);
  return (
    <Card role="article" className="mx-4 mt-3 gap-3 p-4">
      <View className="gap-2">
        <Text variant="caps" tone="quiet">
          {place}
        </Text>
        <Byline post={post} />
      </View>
      <SpoilerCover
        postId={post.id}
        warning={reports.spoilers > 0 ? t`Reported for spoilers` : undefined}
      >
        {item.kind === "list" ? <ListText list={item.post} /> : <CommentText comment={item.post} />}
      </SpoilerCover>
      {charges.length > 0 && (
        <View className="flex-row flex-wrap items-center gap-2">
          <Text variant="meta" tone="quiet">{t`Reports`}</Text>
          {charges.map((label) => (
            <Badge key={label} label={label} />
          ))}
        </View>
      )}
      <HiddenNotice visibility={post.visibility} />
      <View className="flex-row gap-2">
        <Button
          small
          variant="plain"
          label={post.visibility === "shown" ? t`Keep` : t`Restore`}
          className="flex-1"
          onPress={() => decide(target, "restore")}
        />
        {post.visibility !== "hidden" && (
          <Button
            small
            variant="danger"
            label={t`Hide`}
            className="flex-1"
            onPress={() => decide(target, "hide")}
          />
        )}
      </View>
    </Card>
  );
}
