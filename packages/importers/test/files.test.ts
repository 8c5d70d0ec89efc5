import fc from "fast-check";
import { encode } from "iconv-lite";
import { describe, expect, it } from "vitest";

import { readDate } from "../src/files/dates";
import { decodeText } from "../src/files/text";
import { mergePlays } from "../src/plays";
import { readHistory } from "../src/read-history";
import { files, lines, openDevice, zip } from "./support/importing";

const HEADER = "Date,Name,Year,Letterboxd URI,Rating,Rewatch,Tags,Watched Date";
const CLEAN = lines(HEADER, "2020-01-20,Das weiße Band,2009,u,3.5,,,2019-03-04");
const problemOf = (contents, options?) =>
  readHistory(files(contents), options).then(
    () => "read",
    (error) => error.problem,
  );

describe("a file that a spreadsheet saved again", () => {
  it.each([
    [
      "semicolons and decimal commas",
      lines(HEADER.replaceAll(",", ";"), "20.01.2020;Das weiße Band;2009;u;3,5;;;04.03.2019"),
    ],
    ["tabs in UTF-16", encode(CLEAN.replaceAll(",", "\t"), "utf-16")],
    ["mixed line ends", `\n\n${CLEAN.trimEnd()}\n,,,,,,,\r`],
    ["a byte order mark", `\ufeff${CLEAN}`],
    [
      "a title, empty rows and capitals",
      lines(
        "My films,,",
        "",
        HEADER.toUpperCase(),
        ",,,,,,,",
        "1/20/20, Das weiße Band ,2009.0,u,3.50,,,3/4/19 0:00",
        "",
      ),
    ],
    ["named months", lines(HEADER, '"January 20, 2020",Das weiße Band,2009,u,3.5,,,04-Mar-19')],
    ["serial dates", lines(HEADER, "43850,Das weiße Band,2009,u,3.5,,,43528")],
  ])("reads the same with %s", async (_, content) => {
    expect(await readHistory(files({ "diary.csv": content }))).toEqual(
      await readHistory(files({ "diary.csv": CLEAN })),
    );
  });

  it("asks where day and month cannot be told apart", async () => {
    const netflix = { "n.csv": lines("Title,Date", "Salt Road,03/04/2019") };
    await expect(readHistory(files(netflix))).rejects.toMatchObject({
      problem: "date-order",
      detail: "03/04/2019",
    });
    const device = await openDevice();
    await device.bring(netflix, { dateOrder: "day-first" });
    expect(device.dates("Salt Road")).toEqual(["2019-04-03"]);
  });

  it("keeps a row whose date is unreadable, and names the value", async () => {
    const device = await openDevice();
    const { summary } = await device.bring({
      "diary.csv": CLEAN.replace("2019-03-04", "2019-02-31"),
    });
    expect(device.dates("Das weiße Band")).toEqual([null]);
    expect(summary.omissions).toEqual([
      { kind: "value", file: "diary.csv", row: 2, value: "2019-02-31" },
    ]);
  });

  it("reads a file longer than one chunk, with line breaks in its cells", async () => {
    const rows = Array.from(
      { length: 4000 },
      (_, index) => `2020-01-20,Film ${index},2009,u,3,,"a\r\n""b""",2019-03-04`,
    );
    expect((await readHistory(files({ "diary.csv": lines(HEADER, ...rows) }))).titles).toHaveLength(
      4000,
    );
  });
});

describe("text", () => {
  it("case 18: a Windows-1252 file shows its names correctly", async () => {
    const { titles } = await readHistory(files({ "diary.csv": encode(CLEAN, "windows-1252") }));
    expect(titles[0].name).toBe("Das weiße Band");
  });

  const names = [
    "Amélie",
    "Léon",
    "WALL·E",
    "8½",
    "Élite",
    "Rashômon",
    "Y tu mamá también",
    "It’s Here – Now",
    "Ødegård",
    "Coño",
  ];
  it.each(["utf-8", "windows-1252"])(
    "finds %s from one accent, however late it comes",
    (encoding) => {
      for (const name of names) {
        for (const rows of [0, 20, 8000]) {
          const text = lines(
            "Title,Date",
            ...Array(rows).fill("The Plain English Name,2020-01-01"),
            `${name},2020-01-01`,
          );
          expect(decodeText(encode(text, encoding))?.slice(-40)).toBe(text.slice(-40));
        }
      }
    },
  );

  it.each([
    ["utf-16le", "Amélie"],
    ["utf-16be", "Amélie"],
    ["windows-1251", "Москва слезам не верит"],
    ["cp932", "千と千尋の神隠し①"],
  ])("reads %s, with or without a byte order mark", (encoding, name) => {
    const text = lines("Title,Date", `${name},2020-01-01`);
    for (const addBOM of [true, false])
      expect(decodeText(encode(text, encoding, { addBOM }))).toBe(text);
  });

  it.each(["utf-16le", "utf-16be"])(
    "reads marked %s in which an emoji was cut in half",
    (encoding) => {
      const text = lines("Title,Date", "Amélie \ud83c,2020-01-01");
      expect(decodeText(encode(text, encoding, { addBOM: true }))).toContain("Amélie \ufffd,2020");
    },
  );
});

describe("dates", () => {
  it.each([
    ["2020-02-01T23:30:00.123456Z", Date.UTC(2020, 1, 1, 23, 30, 0, 123)],
    ["2020-02-01T23:30:00-05:00", Date.UTC(2020, 1, 2, 4, 30)],
    ["2/1/2020 11:30 PM", Date.UTC(2020, 1, 1, 23, 30)],
    ["Sat Mar  4 00:00:00 2017", Date.UTC(2017, 2, 4)],
    ["2020/05/27", new Date(2020, 4, 27, 12).getTime()],
    ["1970-01-01T00:00:01Z", null],
    ["0001/01/01", null],
    ["2020-02-01 23:30:00 +0000", Date.UTC(2020, 1, 1, 23, 30)],
    ["soon", undefined],
  ])("reads %s", (text, expected) => expect(readDate(text)).toBe(expected));
});

describe("a refusal names its cause", () => {
  const archive = () => zip({ "diary.csv": CLEAN }, { level: 0 });
  function patched(change: (view: DataView, directory: number) => void) {
    const bytes = archive();
    const view = new DataView(bytes.buffer);
    change(view, view.getUint32(bytes.length - 6, true));
    return bytes;
  }

  it.each([
    ["unknown-format", { "a.csv": lines("Player,Score", "Sam,3") }],
    [
      "unknown-format",
      { "a.png": Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 13, 10, 26, 10, 0, 0, 0, 0) },
    ],
    ["empty", { "a.csv": "" }],
    ["empty", { "diary.csv": lines(HEADER) }],
    ["damaged", { "a.json": '[{"movie": {"title": "Cut' }],
    ["damaged", { "diary.csv": `${CLEAN}2020-01-20,"Cut` }],
    ["damaged", { "a.zip": archive().slice(0, 90) }],
    ["damaged", { "a.zip": patched((view) => view.setUint8(120, 33)) }],
    ["password", { "a.zip": patched((view, directory) => view.setUint8(directory + 8, 1)) }],
    [
      "too-large",
      {
        "a.zip": patched((view, directory) => view.setUint32(directory + 24, 201 * 2 ** 20, true)),
      },
    ],
    ["workbook", { "a.xlsx": zip({ "xl/workbook.xml": "<x/>" }) }],
    ["renamed", { "a.csv": lines("Date,Name,Year,Letterboxd URI", "2020-01-20,Salt Road,2011,u") }],
    ["newer-version", { "a.json": { format: "tv-movie-tracker", version: 2, records: [] } }],
  ])("%s", async (problem, contents) => expect(await problemOf(contents)).toBe(problem));
});

it("merges two accounts of plays into the higher count, and again into the same", () => {
  const plays = fc.array(fc.option(fc.integer({ min: 1, max: 9 })), { maxLength: 6 });
  fc.assert(
    fc.property(plays, plays, (held, incoming) => {
      const merged = mergePlays(held, incoming);
      expect(merged).toHaveLength(Math.max(held.length, incoming.length));
      held.forEach((date, index) => expect(date ?? merged[index]).toBe(merged[index]));
      expect(mergePlays(merged, incoming)).toEqual(merged);
    }),
    { seed: 9 },
  );
});
