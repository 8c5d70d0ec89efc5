import { I18nProvider } from "@lingui/react";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { DarkTheme, ThemeProvider } from "expo-router";
import type { PropsWithChildren } from "react";

import { SheetNotice } from "@/components/ui/sheet";
import { AppRoot } from "@/platform/app-root";
import { queryClient } from "@/state/query-client";
import { persistOptions } from "@/state/query-persistence";
import { colors } from "@/theme/colors";
import { i18n } from "@tracker/i18n/i18n";

import { SheetFailure } from "./sheet-failure";

const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.accent, background: colors.page },
};

export function AppProviders({ children }: PropsWithChildren) {
  return (
    <AppRoot>
      <I18nProvider i18n={i18n}>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          <ThemeProvider value={navigationTheme}>
            <SheetNotice value={<SheetFailure />}>{children}</SheetNotice>
          </ThemeProvider>
        </PersistQueryClientProvider>
      </I18nProvider>
    </AppRoot>
  );
}
