import { chardet } from "jschardet";

/** The detector's name for each encoding that it may choose, and the Encoding Standard's. */
type Encodings = Record<string, string>;

/** What trackers write, and what spreadsheets save as. Fewer candidates make fewer wrong guesses. */
const OF_FILES: Encodings = {
  "utf-8": "utf-8",
  "utf-16": "utf-16le",
  "utf-16-le": "utf-16le",
  "utf-16-be": "utf-16be",
  cp1252: "windows-1252",
  cp1251: "windows-1251",
  cp932: "shift_jis",
};

/** For articles, whose running text tells many more apart. */
export const OF_PROSE: Encodings = {
  ...OF_FILES,
  cp1250: "windows-1250",
  cp1253: "windows-1253",
  cp1254: "windows-1254",
  cp1255: "windows-1255",
  cp1256: "windows-1256",
  "iso8859-2": "iso-8859-2",
  "koi8-r": "koi8-r",
  gb18030: "gb18030",
  big5hkscs: "big5",
  cp949: "euc-kr",
  euc_jis_2004: "euc-jp",
};

/** Undefined for bytes that are not text. */
export function decodeText(bytes: Uint8Array, encodings = OF_FILES): string | undefined {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: Object.keys(encodings),
    compatNames: false,
    // A long history's only accent may be in its last row.
    maxBytes: bytes.length + 1,
  });
  if (!encoding) return undefined;
  // The detector's "utf-16" stands for either byte order mark.
  const label = encoding === "utf-16" && bytes[0] === 0xfe ? "utf-16be" : encodings[encoding];
  return new TextDecoder(label as "utf-8").decode(bytes);
}
