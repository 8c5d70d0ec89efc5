import { useFocusEffect } from "expo-router";
import { useAtomValue, useSetAtom } from "jotai";
import { useCallback, useState } from "react";

import { serverAnswersAtom } from "@/state/connection";
import { beginVisitAtom } from "@/state/home/visit";
import { libraryReadAtom } from "@/state/library/atoms";
import { recheckServer } from "@/state/watch-connection";

/** Begins a visit whenever the screen comes to the front or is refreshed. Gives a refresh control's props. */
export function useVisit(reload: () => Promise<unknown>) {
  const libraryRead = useAtomValue(libraryReadAtom);
  const serverAnswers = useAtomValue(serverAnswersAtom);
  const beginVisit = useSetAtom(beginVisitAtom);
  const [refreshing, setRefreshing] = useState(false);
  useFocusEffect(
    useCallback(() => {
      if (libraryRead) beginVisit();
    }, [libraryRead, beginVisit]),
  );

  async function onRefresh() {
    setRefreshing(true);
    beginVisit();
    await Promise.all([reload(), serverAnswers || recheckServer()]);
    setRefreshing(false);
  }
  return { refreshing, onRefresh };
}
