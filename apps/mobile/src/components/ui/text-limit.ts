import { plural } from "@lingui/core/macro";

import { formatNumber } from "@tracker/i18n/format";

/** As the schemas count: an emoji is one character, not two. */
export const characterCount = (text: string) => Array.from(text).length;

/** What to say of a text that is over its limit, if it is. */
export function tooLong(text: string, most: number) {
  const [excess, limit] = [characterCount(text) - most, formatNumber(most)];
  if (excess <= 0) return undefined;
  return plural(excess, {
    one: `# character too long. The limit is ${limit}.`,
    other: `# characters too long. The limit is ${limit}.`,
  });
}
