import { useAtomValue } from "jotai";
import { useState } from "react";

import { Text } from "@/components/ui/text";
import { showingToastAtom } from "@/state/toast";

/** A sheet covers toasts, so it repeats a failure that happens while it is open. */
export function SheetFailure() {
  const toast = useAtomValue(showingToastAtom);
  const [earlier] = useState(toast);
  if (toast === earlier || toast?.tone !== "error") return null;
  return (
    <Text variant="label" tone="danger" className="px-4 pt-3">
      {toast.message}
    </Text>
  );
}
