import { clsx } from "clsx";
import { Image } from "expo-image";
import { StyleSheet, Text, View } from "react-native";

import { designCover, type CoverSubject } from "./cover-design";
import { GeneratedArt } from "./generated-art";

const POSTER_ASPECT = 2 / 3;
const SMALLEST_LETTERED_WIDTH = 80;

/** Large for a short name, and small enough that the longest word fits on a line. */
function Lettering({ name, width, serif }: { name: string; width: number; serif: boolean }) {
  const longestWord = Math.max(...name.split(" ").map((word) => word.length));
  const lettersPerLine = Math.max(6, Math.min(longestWord, 15), Math.sqrt(name.length * 7));
  const fontSize = Math.max(9, (width * (serif ? 1.5 : 1.08)) / lettersPerLine);
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={4}
      className={clsx(
        "absolute text-center text-ink",
        serif ? "font-display" : "font-strong uppercase",
      )}
      style={{
        left: width * 0.05,
        right: width * 0.05,
        bottom: width * 0.1,
        fontSize,
        lineHeight: fontSize * 1.14,
        letterSpacing: serif ? 0 : fontSize * 0.07,
      }}
    >
      {name}
    </Text>
  );
}

interface ArtworkProps {
  subject: CoverSubject;
  /** A real image, which covers the generated one once it has loaded. */
  imageUrl?: string;
  width: number;
  height: number;
  /** Set in type over the generated art. */
  name?: string;
  className?: string;
}

/** Art of any shape: a backdrop, an episode's still or a news card's picture. */
export function Artwork({ subject, imageUrl, width, height, name, className }: ArtworkProps) {
  const design = designCover(subject, width / height);
  return (
    <View
      aria-hidden
      className={clsx("overflow-hidden bg-chip", className)}
      style={{ width, height }}
    >
      <GeneratedArt design={design} />
      {name && <Lettering name={name} width={width} serif={design.serif} />}
      {imageUrl && (
        <Image
          source={imageUrl}
          recyclingKey={imageUrl}
          alt=""
          transition={200}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

interface CoverProps {
  title: CoverSubject & { name: string; posterUrl?: string };
  width: number;
}

/** A title's 2:3 poster. A thumbnail has no lettering, since its row names it. */
export function Cover({ title, width }: CoverProps) {
  const lettered = width >= SMALLEST_LETTERED_WIDTH;
  return (
    <Artwork
      subject={title}
      imageUrl={title.posterUrl}
      width={width}
      height={width / POSTER_ASPECT}
      name={lettered ? title.name : undefined}
      className={lettered ? "rounded-xl" : "rounded-lg"}
    />
  );
}
