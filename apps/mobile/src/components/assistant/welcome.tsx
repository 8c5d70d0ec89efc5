import { t } from "@lingui/core/macro";
import IconArrowUpRight from "@tabler/icons-react-native/IconArrowUpRight";
import IconClock from "@tabler/icons-react-native/IconClock";
import IconDeviceTv from "@tabler/icons-react-native/IconDeviceTv";
import IconDiamond from "@tabler/icons-react-native/IconDiamond";
import IconHeart from "@tabler/icons-react-native/IconHeart";
import IconMoodSmile from "@tabler/icons-react-native/IconMoodSmile";
import IconSparkles from "@tabler/icons-react-native/IconSparkles";
import { useAtomValue } from "jotai";
import { ScrollView, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Reveal } from "@/components/ui/motion";
import { Row, RowGroup } from "@/components/ui/row-group";
import { Text } from "@/components/ui/text";
import { ask, askForLike } from "@/state/assistant/ask";
import { likedTitlesAtom } from "@/state/assistant/liked-titles";
import { type Command, command, offered } from "@/state/library/command";
import type { TitleSummary } from "@tracker/contract/titles";

const SUGGESTIONS = 4;
const TITLES_FOR_TASTE = 50;

const prompt = (text: string, icon: Command["icon"]) => command(text, icon, () => ask(text));

/** Nearly everything is a drama, so that says least about a viewer. */
function commonestGenre(titles: TitleSummary[]): string | undefined {
  const genres = titles
    .slice(0, TITLES_FOR_TASTE)
    .flatMap((title) => title.genres)
    .filter((genre) => genre !== "Drama");
  const count = (genre: string) => genres.filter((other) => other === genre).length;
  return [...new Set(genres)].sort((a, b) => count(b) - count(a))[0]?.toLowerCase();
}

function suggestionsFor(liked: TitleSummary[]): Command[] {
  const like = (type: TitleSummary["type"], icon: Command["icon"]) => {
    const title = liked.find((candidate) => candidate.type === type);
    if (!title) return undefined;
    const { name } = title;
    return command(t`Similar to ${name}`, icon, () => askForLike(title));
  };
  const genre = commonestGenre(liked);
  return offered([
    like("movie", IconHeart),
    like("show", IconDeviceTv),
    genre !== undefined && prompt(t`Hidden gems in ${genre}`, IconDiamond),
    prompt(t`What should I watch tonight?`, IconSparkles),
    prompt(t`A funny movie under 100 minutes`, IconClock),
    prompt(t`A gripping crime series`, IconDeviceTv),
    prompt(t`Something feel-good from the 90s`, IconMoodSmile),
  ]).slice(0, SUGGESTIONS);
}

export function Welcome() {
  const suggestions = suggestionsFor(useAtomValue(likedTitlesAtom));
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, justifyContent: "center", paddingVertical: 16 }}
    >
      <Reveal className="gap-6">
        <View className="items-center gap-2 px-8">
          <View className="mb-2 size-14 items-center justify-center rounded-full bg-accent/15">
            <Icon icon={IconSparkles} size={28} tone="accent" />
          </View>
          <Text
            role="heading"
            aria-level={2}
            variant="hero"
            className="text-center"
          >{t`What are you in the mood for?`}</Text>
          <Text tone="quiet" className="max-w-80 text-center">
            {t`Name a mood, a subject, a person or something you loved. I'll skip what's already in your library.`}
          </Text>
        </View>
        <RowGroup>
          {suggestions.map((suggestion) => (
            <Row
              key={suggestion.label}
              {...suggestion}
              end={<Icon icon={IconArrowUpRight} size={16} tone="accent" />}
            />
          ))}
        </RowGroup>
      </Reveal>
    </ScrollView>
  );
}
