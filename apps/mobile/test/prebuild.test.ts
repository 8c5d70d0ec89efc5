import { execFile } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";
import { promisify } from "node:util";

import { afterAll, beforeAll, expect, test } from "vitest";

const APP = join(import.meta.dirname, "..");
const MODULES = join(APP, "../../node_modules");
const LEFT_OUT = /^(\..*|node_modules|dist|ios|android|test|Assets\.xcassets|Info\.plist)$/;

const workspace = mkdtempSync(join(tmpdir(), "tracker-prebuild-"));
const copy = join(workspace, "apps/mobile");
const read = (path) => readFileSync(join(copy, path), "utf8");

const expo = (bin, ...args) =>
  promisify(execFile)("node", [join(MODULES, "expo/bin", bin), ...args], {
    cwd: copy,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });

// Prebuild writes all over a project, so it is given a copy.
beforeAll(async () => {
  cpSync(APP, copy, { recursive: true, filter: (path) => !LEFT_OUT.test(basename(path)) });
  symlinkSync(MODULES, join(workspace, "node_modules"));
  await expo("cli", "prebuild", "--no-install");
}, 180_000);
afterAll(() => rmSync(workspace, { recursive: true }));

test("the iOS app embeds the widget extension and the watch app", () => {
  const project = read("ios/TvMovieTracker.xcodeproj/project.pbxproj");
  expect(project).toContain("Widgets.appex in Embed Foundation Extensions");
  expect(project).toContain("Watch.app in Embed Watch Content");
  expect(project).toMatch(/PBXFileSystemSynchronizedRootGroup;\s+path = watch;/);
  expect(project).toContain("INFOPLIST_KEY_WKCompanionAppBundleIdentifier = app.tvmovietracker;");
  expect(read("ios/Podfile")).toContain("pod 'VoltraWidget'");
});

test("the extension has both widgets in two sizes, the live activity, and the app's storage", () => {
  const bundle = read("ios/Widgets/VoltraWidgetBundle.swift");
  expect(bundle).toMatch(
    /VoltraWidget\(\)[^}]*VoltraWidget_UpNext\(\)\s+VoltraWidget_ComingUp\(\)/,
  );
  expect(bundle.split("supportedFamilies([.systemSmall, .systemMedium])")).toHaveLength(3);
  expect(read("ios/Widgets/VoltraWidgetInitialStates.swift")).toContain("Open the app");
  expect(read("ios/Widgets/Info.plist")).toContain("DMSerifDisplay_400Regular.ttf");
  for (const target of ["Widgets", "TvMovieTracker"])
    expect(read(`ios/${target}/${target}.entitlements`)).toContain("group.app.tvmovietracker");
  const info = read("ios/TvMovieTracker/Info.plist");
  expect(info).toMatch(/NSSupportsLiveActivities<\/key>\s*<true\/>/);
  expect(info).toContain("<string>tvmovietracker</string>");
});

test.each(["UpNext", "ComingUp"])("Android has %s, resizable and redrawn half-hourly", (name) => {
  const main = "android/app/src/main";
  const manifest = read(`${main}/AndroidManifest.xml`);
  expect(manifest).toContain(`<receiver android:name=".widget.${name}"`);
  expect(manifest).toContain('android:scheme="tvmovietracker"');
  expect(read(`${main}/java/app/tvmovietracker/widget/${name}.java`)).toContain("RNWidgetProvider");
  const provider = read(`${main}/res/xml/widgetprovider_${name.toLowerCase()}.xml`);
  expect(provider).toContain('android:updatePeriodMillis="1800000"');
  expect(provider).toContain('android:resizeMode="horizontal"');
  expect(existsSync(join(copy, main, "assets/fonts/DMSans_500Medium.ttf"))).toBe(true);
});

test("Android links the widget library, and not the watch's, whose Kotlin does not match its spec", async () => {
  const { stdout } = await expo(
    "autolinking",
    "react-native-config",
    "--platform=android",
    "--json",
  );
  const linked = Object.keys(JSON.parse(stdout).dependencies);
  expect(linked).toContain("react-native-android-widget");
  expect(linked).not.toContain("react-native-watch-connectivity");
});
