import { Tabs } from "expo-router/js-tabs";

import { CrashScreen } from "@/components/shell/crash-screen";
import { TabBar, TABS } from "@/components/shell/tab-bar";
import { WatchingNowBar } from "@/components/surfaces/watching-now-bar";

export default function TabsLayout() {
  return (
    <Tabs
      unstable_screenErrorBoundary={CrashScreen}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <>
          <WatchingNowBar />
          <TabBar {...props} />
        </>
      )}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
