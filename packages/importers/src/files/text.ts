import { decode } from "iconv-lite/web";
import { chardet } from "jschardet";

/** What trackers write, and what spreadsheets save as. Fewer candidates make fewer wrong guesses. */
const ENCODINGS = ["utf-8", "utf-16", "utf-16-le", "utf-16-be", "cp1252", "cp1251", "cp932"];

/** Undefined for bytes that are not text. */
export function decodeText(bytes: Uint8Array): string | undefined {
  // A long history's only accent may be in its last row, so the detector sees all of it.
  const options = { includeEncodings: ENCODINGS, maxBytes: bytes.length + 1 };
  const { encoding } = chardet.detect(bytes, options);
  return encoding ? decode(bytes, encoding) : undefined;
}
