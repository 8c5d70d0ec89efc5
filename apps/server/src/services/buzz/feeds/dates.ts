import { foldText } from "@tracker/contract/fold";

/** RSS asks for English month names, but publishers write their own ("Ter, 21 Mai 2019"). */
const LANGUAGES = ["en", "pt", "es", "fr", "de", "it", "nl"];
const WRITTEN_DATE = /(\d{1,2}) (\p{L}{3,})\.? (\d{2,4})(.*)/u;
const ZONE_OFFSETS: Record<string, string> = { BST: "+0100", CET: "+0100", CEST: "+0200" };

const monthNames = (language: string) => {
  const format = new Intl.DateTimeFormat(language, { month: "long", timeZone: "UTC" });
  return Array.from({ length: 12 }, (_, month) => foldText(format.format(Date.UTC(2000, month))));
};
const MONTHS = LANGUAGES.flatMap(monthNames);

function inEnglish(date: string): string {
  const [, day, written, year, time = ""] = WRITTEN_DATE.exec(date) ?? [];
  if (!written) return date;
  const month = MONTHS.findIndex((name) => name.startsWith(foldText(written)));
  if (month === -1) return "";
  return `${day} ${MONTHS[month % 12]} ${year}${time.replace(/[A-Z]+$/, (zone) => ZONE_OFFSETS[zone] ?? zone)}`;
}

/** Undefined for a date that cannot be read, or that stands for "none". */
export function readDate(date = ""): number | undefined {
  const time = Date.parse(inEnglish(date.trim()));
  return time > 0 ? time : undefined;
}
