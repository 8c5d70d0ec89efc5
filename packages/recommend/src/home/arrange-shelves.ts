/** The cards that the widest screen shows before a shelf is scrolled, and one more. */
const FIRST_SCREEN = 6;
const SHELF_LENGTH = 20;

/**
 * Gives a function that trims one shelf after another. A title on the first screen of one shelf is
 * left out of every later one, and so are the titles in `unwanted`.
 */
export function shelfArranger(unwanted: (id: string) => boolean) {
  const shown = new Set<string>();
  return <Title extends { id: string }>(titles: readonly Title[], length = SHELF_LENGTH) => {
    const kept = titles.filter(({ id }) => !shown.has(id) && !unwanted(id)).slice(0, length);
    for (const { id } of kept.slice(0, FIRST_SCREEN)) shown.add(id);
    return kept;
  };
}
