import { useLingui } from "@lingui/react/macro";
import IconInfoCircle from "@tabler/icons-react-native/IconInfoCircle";
import IconX from "@tabler/icons-react-native/IconX";
import { router } from "expo-router";
import { Pressable, View } from "react-native";

import { typeAndYear } from "@/components/title/wording";
import { Button } from "@/components/ui/button";
import { Chip, ChipStrip } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { Shelf } from "@/components/ui/shelf";
import { Text } from "@/components/ui/text";
import { ask, askForLike } from "@/state/assistant/ask";
import type { Exchange } from "@tracker/recommend/conversation/sessions";
import { likeWish } from "@tracker/recommend/understand/wish-logic";

import { usePicks } from "./pick-actions";
import { PickCard, usePickWidth } from "./pick-card";
import { engineNotice, quoted, replyText } from "./reply-words";
import { wishLabel } from "./wish-words";

const MOST_OFFERS = 3;

function useDrop({ conversation }: Exchange) {
  const { t } = useLingui();
  return (indexes: number[]) => {
    const what = quoted(indexes.map((index) => wishLabel(conversation.request.wishes[index]!)));
    const label = t`Drop ${what}`;
    return { label, onPress: () => void ask(label, { kind: "drop", indexes }) };
  };
}

/** What was understood, one removable chip a wish. */
function Wishes({ exchange }: { exchange: Exchange }) {
  const { t } = useLingui();
  const drop = useDrop(exchange);
  return (
    <View
      role="group"
      aria-label={t`What I understood`}
      className="-my-1 flex-row flex-wrap gap-x-1.5 px-4"
    >
      {exchange.conversation.request.wishes.map(wishLabel).map((label, index) => (
        <Pressable
          key={label}
          role="button"
          aria-label={t`Remove ${label}`}
          onPress={drop([index]).onPress}
          className="min-h-11 min-w-11 max-w-full justify-center rounded-full active:opacity-60"
        >
          <View className="flex-row items-center gap-1 rounded-full bg-accent/15 py-1.5 pr-2 pl-3">
            <Text variant="badge" tone="accent" numberOfLines={1} className="shrink">
              {label}
            </Text>
            <Icon icon={IconX} size={13} tone="accent" />
          </View>
        </Pressable>
      ))}
    </View>
  );
}

function Alternatives({ exchange }: { exchange: Exchange }) {
  const { t } = useLingui();
  return exchange.notes.map((note) => {
    if (note.kind !== "ambiguous") return null;
    const { name } = note.chosen;
    const year = String(note.chosen.year);
    return (
      <View key={note.chosen.id}>
        <Text tone="quiet" className="px-4">
          {t`I went with ${name} (${year}). Did you mean another?`}
        </Text>
        <ChipStrip>
          {note.others.map((other) => (
            <Chip
              key={other.id}
              label={`${other.name} · ${typeAndYear(other)}`}
              onPress={() => void askForLike(other, likeWish(note.chosen))}
            />
          ))}
        </ChipStrip>
      </View>
    );
  });
}

function WaysOut({ exchange }: { exchange: Exchange }) {
  const drop = useDrop(exchange);
  const { obstacle } = exchange.result;
  if (!obstacle?.wishes.length) return null;
  const offers = obstacle.together
    ? [drop(obstacle.wishes)]
    : obstacle.wishes.slice(0, MOST_OFFERS).map((index) => drop([index]));
  return (
    <View className="flex-row flex-wrap gap-2 px-4">
      {offers.map((offer, at) => (
        <Button
          key={offer.label}
          small
          variant={at === 0 ? "tinted" : "plain"}
          className="max-w-full"
          {...offer}
        />
      ))}
    </View>
  );
}

/** One answer. Only the latest can be refined, so only it has chips and offers. */
export function Reply({ exchange, isLatest }: { exchange: Exchange; isLatest: boolean }) {
  const { t } = useLingui();
  const picks = usePicks(exchange);
  const notice = engineNotice(exchange);
  const width = usePickWidth();
  const count = picks.length;
  const { conversation, result } = exchange;
  const wasRefused = result.cards.length === 0 && !result.obstacle;
  return (
    <View testID={isLatest ? "latest-reply" : "reply"} className="gap-2 pt-1 pb-4">
      {notice && (
        <View className="mx-4 flex-row gap-2 rounded-xl border border-edge bg-card px-3 py-2.5">
          <Icon icon={IconInfoCircle} size={16} tone="accent" />
          <Text variant="meta" tone="quiet" className="flex-1">
            {notice}
          </Text>
        </View>
      )}
      <View className="flex-row flex-wrap items-center justify-end gap-y-2 pr-1 pl-4">
        <Text variant="row" className="max-w-full grow pr-3">
          {replyText(exchange)}
        </Text>
        {count > 2 && (
          <Button
            small
            variant="ghost"
            label={t`See all ${count}`}
            className="-my-2"
            onPress={() => router.push({ pathname: "/picks/[id]", params: { id: exchange.id } })}
          />
        )}
      </View>
      {isLatest && <Alternatives exchange={exchange} />}
      {isLatest && wasRefused && conversation.request.wishes.length > 0 && (
        <Text tone="quiet" className="px-4">{t`Your last request still stands:`}</Text>
      )}
      {isLatest && <Wishes exchange={exchange} />}
      {isLatest && <WaysOut exchange={exchange} />}
      {count > 0 && (
        <Shelf
          items={picks}
          itemWidth={width}
          keyOf={({ title }) => title.id}
          renderItem={(pick) => <PickCard {...pick} width={width} />}
        />
      )}
    </View>
  );
}
