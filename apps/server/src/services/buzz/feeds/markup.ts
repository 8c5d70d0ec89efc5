import { compile, type FormatCallback } from "html-to-text";

/** Private-use characters around what was in italics, which is how many publishers set a title. */
export const ITALICS = { open: "\uE000", close: "\uE001" };

const ITALICS_MARKS = /[\uE000\uE001]/g;
// oxlint-disable-next-line no-control-regex -- these are the characters to drop
const INVISIBLE = /[\0-\x08\x0B-\x1F\x7F-\x9F\u200B\u202A-\u202E\uFEFF]/g;
const PICTURE = /\uE002([^\uE003]*)\uE003/g;
const SMALLEST_PICTURE = 50;
const MAX_MARKUP_LENGTH = 20_000;

const italics: FormatCallback = (element, walk, builder) => {
  builder.addInline(ITALICS.open);
  walk(element.children, builder);
  builder.addInline(ITALICS.close);
};

/** Puts a picture's address into the text, between marks, for `readMarkup` to take out. */
const picture: FormatCallback = ({ attribs }, _walk, builder) => {
  const isTiny = [attribs?.width, attribs?.height].some(
    (size) => Number.parseInt(size, 10) < SMALLEST_PICTURE,
  );
  if (attribs?.src && !isTiny) builder.addLiteral(`\uE002${attribs.src}\uE003`);
};

const as = (format: string, selectors: string) =>
  selectors.split(" ").map((selector) => ({ selector, format }));

const toText = compile({
  wordwrap: false,
  limits: { maxDepth: 100 },
  formatters: { italics, picture },
  selectors: [
    ...as("inline", "a"),
    ...as("italics", "em i cite"),
    ...as("picture", "img"),
    ...as("block", "h1 h2 h3 h4 h5 h6 ul ol li blockquote pre table tr td th"),
    ...as("skip", "script style iframe noscript object svg video audio figcaption hr"),
  ],
});

/** The paragraphs of some HTML as plain text with its italics marked, and its pictures. */
export function readMarkup(html = "") {
  const text = toText(html.slice(0, MAX_MARKUP_LENGTH));
  const images = [...text.matchAll(PICTURE)].map(([, address]) => address);
  const paragraphs = text
    .replace(PICTURE, " ")
    .replace(INVISIBLE, "")
    .split("\n")
    .map((line) => line.replace(/\s+/g, " ").trim())
    .filter((line) => withoutItalics(line));
  return { paragraphs, images };
}

export const withoutItalics = (text: string) =>
  text.replace(ITALICS_MARKS, "").replace(/ +/g, " ").trim();
