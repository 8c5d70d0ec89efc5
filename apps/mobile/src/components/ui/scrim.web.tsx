import { useEffect, useEffectEvent } from "react";

export function Scrim({ onPress }: { onPress: () => void }) {
  const close = useEffectEvent(onPress);
  // The browser's Back would otherwise leave the sheet over another screen.
  useEffect(() => {
    const onBack = () => close();
    addEventListener("popstate", onBack);
    return () => removeEventListener("popstate", onBack);
  }, []);
  // A plain element, since a dialog would give the keyboard's focus to a `Pressable`.
  return <div aria-hidden className="absolute inset-0" onClick={onPress} />;
}
