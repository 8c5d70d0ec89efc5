import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { createInterface } from "node:readline";

import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import * as ExpoLinking from "expo-linking";
import { ExpoRoot, router } from "expo-router";
import { store as routerStore } from "expo-router/build/global-state/router-store";
import requireContext from "expo-router/build/testing-library/require-context-ponyfill";
import { getDefaultStore } from "jotai";
import { Linking, Modal, Platform } from "react-native";

import { setSession } from "@/state/account/session";
import { api } from "@/state/api";
import { serverAddressAtom } from "@/state/connection";
import { library } from "@/state/library/library";
import { appLink, titleLink } from "@/widgets/links";

import { EDITS, TRACKING } from "../../../../e2e/sweeps/furnishings";
import { SCREENS } from "../../../../e2e/sweeps/screens";

const PATIENCE = { timeout: 20_000 };
let server;
let address;

beforeAll(async () => {
  server = spawn("bun", ["../server/test/stand-in.ts"], { stdio: ["ignore", "pipe", "inherit"] });
  [address] = await once(createInterface(server.stdout), "line");
  getDefaultStore().set(serverAddressAtom, address);
});
afterAll(() => server.kill());

// Not `renderRouter`, which would replace the timers and Reanimated.
async function launch(link) {
  ExpoLinking.getLinkingURL.mockReturnValue(link);
  Linking.getInitialURL.mockResolvedValue(link);
  render(<ExpoRoot context={requireContext(join(__dirname, "../../src/app"))} />, {
    // A browser draws text anywhere; a phone only inside a `Text`.
    unstable_validateStringsRenderedWithinText: true,
  });
  await act(async () => {});
}
const open = (link) => act(() => router.navigate(link));
const sees = async (text) =>
  expect((await screen.findAllByText(text, { exact: false }, PATIENCE))[0]).toBeOnTheScreen();
async function press(name) {
  const target = await screen.findByRole("button", { name }, PATIENCE);
  // A sheet takes no taps while it arrives.
  await waitFor(
    () => expect(screen.UNSAFE_queryAllByProps({ pointerEvents: "box-only" })).toEqual([]),
    PATIENCE,
  );
  fireEvent.press(target);
}

test("a show is tracked from its page to the queue, and dropped from its menu", async () => {
  await launch(appLink(""));
  await open("/title/fleabag-2016");
  await press("Mark S1E1 watched");
  await sees("Watching");
  await open("/ready");
  await sees(/S1E2/);

  await press("More actions: Fleabag");
  await press("Drop");
  if (Platform.OS === "ios") {
    // The menu's item waits for the system to say that the sheet has gone.
    expect(library.title("fleabag-2016").status).toBe("watching");
    await act(() => screen.UNSAFE_getByType(Modal).props.onDismiss());
  }
  await sees("Dropped Fleabag");
});

test("a widget's link opens its title, where Watching now starts and shows above the tabs", async () => {
  await launch(titleLink("heat-1995"));
  fireEvent.press(await screen.findByRole("checkbox", { name: "Watching now" }, PATIENCE));
  await sees("Watching now · 2 h 50 min left");

  await open("/settings");
  await screen.findByLabelText("Up Next: Heat, Movie · 2 h 50 min", {}, PATIENCE);
  const own = { ios: "Apple Watch", android: "Add Up Next to the home screen" };
  const [offered, lacking] =
    Platform.OS === "ios" ? [own.ios, own.android] : [own.android, own.ios];
  await sees(offered);
  expect(screen.queryByText(lacking)).toBeNull();

  await open("/ready");
  await press("Mark Heat watched");
  await sees("Marked Heat watched");
  expect(screen.queryByLabelText("Stop without marking")).toBeNull();
});

test.each([
  [titleLink("odd id/é?"), "/title/[id]", { id: "odd id/é?" }],
  [appLink("coming-up"), "/coming-up", {}],
  [appLink("search"), "/(tabs)/search", {}],
  [appLink("voltraui?kind=widget&source=home_widget&tag=VStack"), "/(tabs)", {}],
])("the link %s launches the app at %s", async (link, route, params) => {
  await launch(link);
  const info = routerStore.getRouteInfo();
  expect([`/${info.segments.join("/")}`, info.params]).toEqual([route, params]);
});

test("every screen draws", async () => {
  const moderator = await (await fetch(`${address}/test/community`, { method: "POST" })).json();
  await launch(appLink(""));
  await act(async () => {
    for (const [id, ...actions] of TRACKING) {
      const title = await api.catalog.title({ id });
      for (const action of actions) await library.change(title, action);
    }
    await library.apply(EDITS);
  });
  await open("/assistant");
  const field = await screen.findByLabelText("Ask the assistant", {}, PATIENCE);
  fireEvent.changeText(field, "like Heat, but shorter");
  await press("Send");

  for (const { path, through, shows, signedIn } of SCREENS) {
    await act(async () => setSession(signedIn ? { server: address, ...moderator } : null));
    await act(() => router.dismissTo("/"));
    await open(path);
    if (through) await press(through);
    await sees(shows);
  }
});
