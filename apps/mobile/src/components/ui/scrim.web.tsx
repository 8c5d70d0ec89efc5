/** A plain element, since a dialog would give the keyboard's focus to a `Pressable`. */
export function Scrim({ onPress }: { onPress: () => void }) {
  return <div aria-hidden className="absolute inset-0" onClick={onPress} />;
}
