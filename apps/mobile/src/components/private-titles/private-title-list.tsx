import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import IconCircleCheck from "@tabler/icons-react-native/IconCircleCheck";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TitleRow } from "@/components/title/title-row";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { LongList } from "@/components/ui/long-list";
import { Text } from "@/components/ui/text";
import { libraryReadAtom } from "@/state/library/atoms";
import { matchAgain, privateTitlesAtom } from "@/state/transfer/private-titles";
import { type HeldTitle, isUnresolved } from "@tracker/importers/private-titles";

import { ResolveSheet } from "./resolve-sheet";

/** Those with the most history first, since resolving them changes the most. */
const byWeight = (a: HeldTitle, b: HeldTitle) =>
  b.watches.length - a.watches.length || (a.id < b.id ? -1 : 1);

export function PrivateTitleList() {
  const { t } = useLingui();
  const { bottom } = useSafeAreaInsets();
  const titles = [...useAtomValue(privateTitlesAtom)].sort(byWeight);
  const isRead = useAtomValue(libraryReadAtom);
  const [resolving, setResolving] = useState<HeldTitle>();
  const { data: offered } = useQuery({
    queryKey: ["match-again"],
    queryFn: matchAgain,
    staleTime: 0,
    meta: { persist: false },
  });

  const section = (heading: string, items: HeldTitle[]) =>
    items.length > 0 ? [heading, ...items] : [];
  const rows = [
    ...section(t`From imports`, titles.filter(isUnresolved)),
    ...section(
      t`Your own titles`,
      titles.filter((title) => !isUnresolved(title)),
    ),
  ];

  function caption({ id, watches }: HeldTitle) {
    if (offered?.includes(id)) return t`The catalog now has it`;
    return watches.length > 0
      ? plural(watches.length, { one: "# watch", other: "# watches" })
      : undefined;
  }
  function renderItem({ item }: { item: string | HeldTitle }) {
    if (typeof item === "string") {
      return (
        <Text role="heading" aria-level={2} variant="caps" tone="quiet" className="px-4 pt-5 pb-1">
          {item}
        </Text>
      );
    }
    const { name } = item.title;
    const find = (
      <Button
        small
        variant="tinted"
        label={t`Find`}
        aria-label={t`Find ${name} in the catalog`}
        onPress={() => setResolving(item)}
      />
    );
    return <TitleRow title={item.title} caption={caption(item)} end={find} />;
  }

  if (isRead && rows.length === 0) {
    return (
      <EmptyState
        icon={IconCircleCheck}
        title={t`Everything matches`}
        hint={t`Titles that an import can't find in the catalog appear here, with those that you add yourself.`}
        action={{ label: t`Add a title yourself`, onPress: () => router.push("/add-title") }}
      />
    );
  }
  return (
    <>
      <LongList
        data={rows}
        renderItem={renderItem}
        keyExtractor={(item) => (typeof item === "string" ? item : item.id)}
        getItemType={(item) => typeof item}
        contentContainerStyle={{ paddingBottom: bottom + 32 }}
        ListHeaderComponent={
          <Text tone="quiet" className="px-4 pt-2">
            {t`These are private titles, with all their watches. If the catalog knows one by another name, find it to merge the two.`}
          </Text>
        }
      />
      {resolving && <ResolveSheet held={resolving} onClose={() => setResolving(undefined)} />}
    </>
  );
}
