import { useLocalSearchParams } from "expo-router";

import { PersonPage } from "@/components/person/person-page";

export default function PersonRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PersonPage id={id} />;
}
