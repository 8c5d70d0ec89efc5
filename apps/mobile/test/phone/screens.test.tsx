import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { createInterface } from "node:readline";

import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { ExpoRoot, router } from "expo-router";
import requireContext from "expo-router/build/testing-library/require-context-ponyfill";
import { getDefaultStore } from "jotai";

import { serverAddressAtom } from "@/state/connection";

const PATIENCE = { timeout: 20_000 };
let server;
let address;

beforeAll(async () => {
  server = spawn("bun", ["../server/test/stand-in.ts"], { stdio: ["ignore", "pipe", "inherit"] });
  [address] = await once(createInterface(server.stdout), "line");
  getDefaultStore().set(serverAddressAtom, address);
});
afterAll(() => server.kill());

const open = (link) => act(() => router.navigate(link));
const sees = async (text) =>
  expect((await screen.findAllByText(text, {}, PATIENCE))[0]).toBeOnTheScreen();
const press = async (name) =>
  fireEvent.press(await screen.findByRole("button", { name }, PATIENCE));

test("a show is tracked from its page to the queue, and every main screen draws", async () => {
  // Not `renderRouter`, which would replace the timers and Reanimated.
  render(<ExpoRoot context={requireContext(join(__dirname, "../../src/app"))} location="/" />);
  await open("/title/breaking-bad-2008");
  await press("Mark S1E1 watched");
  await sees("Watching");

  const screens = {
    "/title/breaking-bad-2008/episode/1/2": "Cat's in the Bag...",
    "/ready": /S1E2/,
    "/": "Buzz",
    "/library?tab=watching": "Plan to Watch",
    "/assistant": "Local picks",
    "/search": "Popular movies",
    "/stats": "Viewing DNA",
    "/settings": address,
  };
  for (const [link, text] of Object.entries(screens)) {
    await open(link);
    await sees(text);
  }
});
