import "@/theme/global.css";
import "@tracker/i18n/i18n";
// Other imports load on first use, which would be after the first call to the server.
import "@/state/account/session";
import { useFonts } from "expo-font";
import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { Platform, View } from "react-native";

import { ReminderTaps } from "@/components/reminders/reminder-taps";
import { AppProviders } from "@/components/shell/app-providers";
import { CrashScreen } from "@/components/shell/crash-screen";
import { MenuHost } from "@/components/shell/menu-host";
import { ToastHost } from "@/components/shell/toast-host";
import { TrackingDialogs } from "@/components/tracking/tracking-dialogs";
import { startBackgroundWork } from "@/state/background-work";
import { noteTouch } from "@/state/toast";
import { fonts } from "@/theme/fonts";
import { MAX_CONTENT_WIDTH } from "@/theme/layout";

export const ErrorBoundary = CrashScreen;

export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout() {
  const [fontsLoaded, fontError] = useFonts(fonts);
  useEffect(() => startBackgroundWork(), []);
  // A browser repaints text when its font arrives; a phone does not.
  if (!fontsLoaded && !fontError && Platform.OS !== "web") return null;
  return (
    <AppProviders>
      <StatusBar style="light" />
      <View
        className="w-full flex-1 self-center"
        style={{ maxWidth: MAX_CONTENT_WIDTH }}
        onStartShouldSetResponderCapture={noteTouch}
      >
        <Stack unstable_screenErrorBoundary={CrashScreen} screenOptions={{ headerShown: false }} />
      </View>
      <ReminderTaps />
      <MenuHost />
      <TrackingDialogs />
      <ToastHost />
    </AppProviders>
  );
}
