import { LazyScreen } from "@/components/community/lazy-screen";

export default function ModerationRoute() {
  return <LazyScreen name="moderation" />;
}
