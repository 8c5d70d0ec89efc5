import { Assistant } from "@/components/assistant/assistant";

export default function AssistantRoute() {
  return <Assistant />;
}
