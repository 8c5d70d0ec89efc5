import type { JsonFormat, TableFormat } from "./format";
import { imdbFormat } from "./imdb";
import { letterboxdFormats } from "./letterboxd";
import { netflixFormat } from "./netflix";
import { ownJsonFormat, ownTableFormat } from "./own";
import { seriesGuideFormats } from "./series-guide";
import { simklJsonFormat, simklTableFormat } from "./simkl";
import { sofaFormat } from "./sofa";
import { traktFormats } from "./trakt";
import { tvTimeGdprFormats } from "./tv-time-gdpr";
import { tvTimeJsonFormats } from "./tv-time-json";
import { tvTimeTableFormats } from "./tv-time-tables";

/** In both lists, the first format that recognises a file reads it. */
export const JSON_FORMATS: JsonFormat[] = [
  ownJsonFormat,
  sofaFormat,
  simklJsonFormat,
  ...traktFormats,
  ...tvTimeJsonFormats,
  ...seriesGuideFormats,
];

const TABLE_FORMATS: TableFormat[] = [
  ownTableFormat,
  imdbFormat,
  simklTableFormat,
  ...letterboxdFormats,
  ...tvTimeGdprFormats,
  ...tvTimeTableFormats,
  netflixFormat,
];

export function tableFormatOf(columns: string[]): TableFormat | undefined {
  const has = (column: string) => columns.includes(column);
  return TABLE_FORMATS.find(
    (format) => format.columns.every(has) && !format.foreignColumns?.some(has),
  );
}
