import { LinearGradient } from "expo-linear-gradient";
import type { ComponentProps, PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Artwork } from "./cover";

const SHADE = ["#0a080700", "#0a0807b8", "#0a0807f0"] as const;

interface Props extends PropsWithChildren<ComponentProps<typeof Artwork>> {
  /** Lies over the art, under the words. */
  overlay?: ReactNode;
}

/** Art with words on its foot. The shade grows with the words, so they stay legible on any picture. */
export function ShadedArt({ overlay, children, ...art }: Props) {
  return (
    <View>
      <Artwork {...art} />
      {overlay}
      <View className="absolute inset-x-0 bottom-0 px-3 pt-12 pb-3">
        <LinearGradient colors={SHADE} locations={[0, 0.25, 1]} style={StyleSheet.absoluteFill} />
        {children}
      </View>
    </View>
  );
}
