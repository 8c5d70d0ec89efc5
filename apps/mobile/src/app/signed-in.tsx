import { maybeCompleteAuthSession } from "expo-web-browser";
import { useEffect } from "react";

import { goBack } from "@/components/shell/screen";

/**
 * Where the sign-in page returns to. In a browser this is the pop-up, which hands its address to
 * the window that opened it. Android also opens it as a link, on top of the screen that waits.
 */
export default function SignedInRoute() {
  useEffect(() => {
    if (maybeCompleteAuthSession().type === "failed") goBack();
  }, []);
  return null;
}
