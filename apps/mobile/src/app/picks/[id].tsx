import { useLocalSearchParams } from "expo-router";

import { PickList } from "@/components/assistant/pick-list";

export default function PicksRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PickList id={id} />;
}
