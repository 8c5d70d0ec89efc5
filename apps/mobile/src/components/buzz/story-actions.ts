import { t } from "@lingui/core/macro";
import IconCheck from "@tabler/icons-react-native/IconCheck";
import IconDeviceTvOld from "@tabler/icons-react-native/IconDeviceTvOld";
import IconMovie from "@tabler/icons-react-native/IconMovie";
import IconUser from "@tabler/icons-react-native/IconUser";
import IconVolumeOff from "@tabler/icons-react-native/IconVolumeOff";
import { router } from "expo-router";
import { getDefaultStore } from "jotai";

import { openLink } from "@/platform/open-link";
import { markReadAtom, mutedSourcesAtom, uncoveredStoriesAtom } from "@/state/buzz/reading";
import { toggled } from "@/state/home/layout";
import { showMenu } from "@/state/menu";
import { openTitle } from "@/state/open-title";
import { showToast } from "@/state/toast";
import type { Story } from "@tracker/contract/news";

const atoms = getDefaultStore();

export function openStory({ id, url }: Story) {
  openLink(url);
  atoms.set(markReadAtom, id, true);
}

export const uncoverStory = ({ id }: Story) =>
  atoms.set(uncoveredStoriesAtom, (ids) => [...ids, id]);

/** The titles and people that a story is about, each with the way to its page. */
export const storyLinks = ({ titles, people }: Pick<Story, "titles" | "people">) => [
  ...titles.map((title) => ({
    id: title.id,
    label: title.name,
    icon: title.type === "show" ? IconDeviceTvOld : IconMovie,
    onPress: () => openTitle(title),
  })),
  ...people.map(({ id, name }) => ({
    id,
    label: name,
    icon: IconUser,
    onPress: () => router.push(`/person/${encodeURIComponent(id)}`),
  })),
];

function mute(source: string) {
  const setMuted = (muted: boolean) =>
    atoms.set(mutedSourcesAtom, (sources) => toggled(sources, source, muted));
  setMuted(true);
  showToast({
    message: t`Muted “${source}”`,
    actions: [{ label: t`Undo`, onPress: () => setMuted(false) }],
  });
}

export function showStoryMenu(story: Story, read: boolean) {
  const { id, title, source } = story;
  showMenu({
    title,
    items: [
      ...storyLinks(story),
      {
        label: read ? t`Mark as unread` : t`Mark as read`,
        icon: IconCheck,
        onPress: () => atoms.set(markReadAtom, id, !read),
      },
      { label: t`Mute “${source}”`, icon: IconVolumeOff, onPress: () => mute(source) },
    ],
  });
}
