import { useIsFocused } from "expo-router";
import { type Atom, atom, useAtomValue, useStore } from "jotai";
import { useState } from "react";

const idleAtom = atom(undefined);

/** An atom's value, held still while the screen is behind another, so that it does no work there. */
export function useFocusedAtom<Value>(source: Atom<Value>): Value {
  const store = useStore();
  const focused = useIsFocused();
  const live = useAtomValue<Atom<unknown>>(focused ? source : idleAtom) as Value;
  const [held, setHeld] = useState(() => store.get(source));
  if (focused && live !== held) setHeld(live);
  return focused ? live : held;
}
