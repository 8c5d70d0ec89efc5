import { LazyScreen } from "@/components/community/lazy-screen";

export default function CommunityRoute() {
  return <LazyScreen name="community" />;
}
