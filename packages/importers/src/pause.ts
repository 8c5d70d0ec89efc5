/** Long work awaits this often. The app uses it to let the screen draw, and throws from it to cancel. */
export type Pause = () => Promise<void> | void;

const STRIDE = 50;

export async function forEachPaced<T>(
  items: readonly T[],
  pause: Pause,
  visit: (item: T, index: number) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += STRIDE) {
    items.slice(start, start + STRIDE).forEach((item, offset) => visit(item, start + offset));
    await pause();
  }
}
