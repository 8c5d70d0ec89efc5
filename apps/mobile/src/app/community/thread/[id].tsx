import { LazyScreen } from "@/components/community/lazy-screen";

export default function ThreadRoute() {
  return <LazyScreen name="thread" />;
}
