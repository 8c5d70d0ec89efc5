/** At most `length` characters, cut between words where there are any. */
export function clip(text: string, length: number): string {
  if (text.length <= length) return text;
  const start = text.slice(0, length - 1).replace(/[\uD800-\uDBFF]$/, "");
  return `${start.replace(/[\s,;:.]+\S{0,30}$/, "")}…`;
}
