import { readExport } from "@/platform/read-export";

const bytes = (text, encoding) => new Uint8Array(Buffer.from(text, encoding));
const table = (name) => `Title,Date\n${name},2020-06-25\n`;

// As on Hermes: the presets install Expo's TextDecoder, which knows only UTF-8, and there is no Buffer.
beforeAll(() => void delete globalThis.Buffer);

test.each([
  ["UTF-8", "Amélie 🎬", bytes(table("Amélie 🎬"), "utf8")],
  ["UTF-16", "Amélie", bytes(`\ufeff${table("Amélie")}`, "utf16le")],
  ["Windows-1252", "Das weiße Band", bytes(table("Das weiße Band"), "latin1")],
  [
    "Shift JIS",
    "はじまりのうた",
    bytes(table("\x82\xcd\x82\xb6\x82\xdc\x82\xe8\x82\xcc\x82\xa4\x82\xbd"), "latin1"),
  ],
])("case 18: a phone reads a file in %s", async (_encoding, text, content) => {
  const { signal } = new AbortController();
  const { captions } = await readExport([{ name: "n.csv", bytes: content }], { signal });
  expect(captions).toMatchObject([{ text }]);
});
