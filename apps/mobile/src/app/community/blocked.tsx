import { LazyScreen } from "@/components/community/lazy-screen";

export default function BlockedRoute() {
  return <LazyScreen name="blocked" />;
}
