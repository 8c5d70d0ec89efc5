import { LazyScreen } from "@/components/community/lazy-screen";

export default function PublicListRoute() {
  return <LazyScreen name="list" />;
}
