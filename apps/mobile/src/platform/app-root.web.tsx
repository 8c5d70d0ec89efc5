import { router } from "expo-router";
import { type PropsWithChildren, useEffect } from "react";
import { View } from "react-native";

/** The keys that work a role in a browser, and that React Native for Web leaves out. */
const ROLES_BY_KEY: Record<string, string> = {
  " ": "[role=checkbox], [role=radio], [role=switch], [role=tab]",
  Enter: "[role=link]",
};

function pressByKey(event: KeyboardEvent) {
  const { key, target, repeat } = event;
  const roles = ROLES_BY_KEY[key];
  if (!roles || !(target instanceof HTMLElement) || !target.matches(roles)) return;
  event.preventDefault();
  if (!repeat) target.click();
}

/**
 * The router records the launch's history entry before its screens have keys, so going Back to it would
 * rebuild the whole app and lose the viewer's place. Any change of state makes it record the entry again.
 */
function rerecordLaunch() {
  const timer = setTimeout(() => router.setParams({}));
  return () => clearTimeout(timer);
}

/** Browsers need neither a gesture root nor a keyboard provider, so the launch skips both libraries. */
export function AppRoot({ children }: PropsWithChildren) {
  useEffect(() => {
    addEventListener("keydown", pressByKey, true);
    return () => removeEventListener("keydown", pressByKey, true);
  }, []);
  useEffect(rerecordLaunch, []);
  return <View className="flex-1">{children}</View>;
}
