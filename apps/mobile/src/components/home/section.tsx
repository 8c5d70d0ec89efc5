import { useLingui } from "@lingui/react/macro";
import IconCloudOff from "@tabler/icons-react-native/IconCloudOff";
import { type Href, router } from "expo-router";
import { type PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { errorMessage } from "@/state/error-message";
import type { Failure } from "@/state/home/discovery";
import type { SectionId } from "@/state/home/layout";

import { SECTIONS } from "./section-names";

interface Props extends PropsWithChildren {
  id: SectionId;
  /** In place of the section's usual name. */
  title?: string;
  seeAll?: Href;
}

export function Section({ id, title, seeAll, children }: Props) {
  const { t } = useLingui();
  const name = title ?? t(SECTIONS[id].name);
  return (
    <View role="region" aria-label={name}>
      <SectionHeader
        title={name}
        icon={SECTIONS[id].icon}
        onSeeAll={seeAll ? () => router.push(seeAll) : undefined}
      />
      {children}
    </View>
  );
}

/** Shows a section's skeleton or, in exactly its space, why the section could not load. */
export function Pending({
  failure,
  children,
}: PropsWithChildren<{ failure?: Failure | undefined }>) {
  const { t } = useLingui();
  if (!failure) return children;
  return (
    <View>
      <View aria-hidden className="opacity-0">
        {children}
      </View>
      <Card style={StyleSheet.absoluteFill} className="mx-4 items-center justify-center gap-2 px-6">
        <Icon icon={IconCloudOff} size={28} tone="quiet" />
        <Text tone="quiet" className="max-w-80 text-center">
          {errorMessage(failure.error)}
        </Text>
        <Button small variant="tinted" label={t`Try again`} onPress={() => failure.refetch()} />
      </Card>
    </View>
  );
}
