import { useLingui } from "@lingui/react/macro";
import IconMovie from "@tabler/icons-react-native/IconMovie";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TitleRow } from "@/components/title/title-row";
import { roleLabel } from "@/components/title/wording";
import { LongList } from "@/components/ui/long-list";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { trackedTitlesAtom } from "@/state/library/atoms";
import type { PersonDetail } from "@tracker/contract/people";

import { rolesOf } from "./roles";

type Work = PersonDetail["filmography"];

function FilmographyHeading({ work }: { work: Work }) {
  const { t } = useLingui();
  const ids = new Set(work.map(({ title }) => title.id));
  const watched = useAtomValue(trackedTitlesAtom).filter(
    ({ id, status }) => status === "completed" && ids.has(id),
  ).length;
  const total = work.length;
  return (
    <SectionHeader title={t`Filmography`} icon={IconMovie}>
      <Text variant="meta" tone="quiet">{t`${watched} of ${total} watched`}</Text>
    </SectionHeader>
  );
}

/** A person's titles under their years, newest first, below `header`. */
export function Filmography({ work, header }: { work: Work; header: ReactElement }) {
  const { bottom } = useSafeAreaInsets();
  const [usualRole] = rolesOf(work);
  return (
    <LongList
      data={work}
      keyExtractor={({ title }) => title.id}
      ListHeaderComponent={
        <>
          {header}
          {work.length > 0 && <FilmographyHeading work={work} />}
        </>
      }
      renderItem={({ item: { title, roles }, index }) => (
        <>
          {work[index - 1]?.title.year !== title.year && (
            <Text variant="caps" tone="quiet" className="px-4 pt-3">
              {title.year}
            </Text>
          )}
          <TitleRow
            title={title}
            caption={
              roles.some((role) => role !== usualRole) ? roles.map(roleLabel).join(", ") : undefined
            }
          />
        </>
      )}
      contentContainerStyle={{ paddingBottom: bottom + 32 }}
    />
  );
}
