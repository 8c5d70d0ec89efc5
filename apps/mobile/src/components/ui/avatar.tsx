import { Image } from "expo-image";
import { StyleSheet, Text, View } from "react-native";

function initialsOf(name: string) {
  const letters = name.split(" ").flatMap((word) => Array.from(word).slice(0, 1));
  return (letters.length > 1 ? `${letters[0]}${letters.at(-1)}` : letters.join("")).toUpperCase();
}

/** A photo, or initials where there is none. */
export function Avatar(props: { name: string; photoUrl?: string; size: number }) {
  const { name, photoUrl, size } = props;
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full border border-edge bg-raised"
      style={{ width: size, height: size }}
    >
      <Text
        allowFontScaling={false}
        className="font-display text-ink"
        style={{ fontSize: size * 0.36 }}
      >
        {initialsOf(name)}
      </Text>
      {photoUrl && (
        <Image source={photoUrl} alt="" transition={200} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
