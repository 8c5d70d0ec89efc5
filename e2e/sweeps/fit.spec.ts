import { expect } from "../support/test";
import { test } from "./viewer";
import { onEveryScreen } from "./walk";

/** Runs in the page: text that spills or is cut without an ellipsis, and targets too small for a thumb. */
function misfits() {
  const SLACK = 1.5;
  const faults: string[] = [];
  const root = document.querySelector("[role=dialog]") ?? document.body;
  const isShown = (element: Element) =>
    element.checkVisibility() && !element.closest("[aria-hidden=true]");

  /** The sides within which an element can be seen; a sideways scroller has none. */
  function sidesAround(element: Element) {
    for (let box = element.parentElement; box; box = box.parentElement) {
      const { overflowX } = getComputedStyle(box);
      if (overflowX === "auto" || overflowX === "scroll") return undefined;
      if (overflowX !== "visible") return box.getBoundingClientRect();
    }
    return undefined;
  }

  for (const text of [...root.querySelectorAll("div[dir], h1, h2")].filter(isShown)) {
    const { left, right } = text.getBoundingClientRect();
    const sides = sidesAround(text);
    const words = text.textContent!.slice(0, 60);
    if (!words.trim()) continue;
    if (sides && (left < sides.left - SLACK || right > sides.right + SLACK))
      faults.push(`spills: ${words}`);
    const isCut = text.scrollWidth > text.clientWidth + SLACK;
    if (isCut && getComputedStyle(text).textOverflow !== "ellipsis") faults.push(`cut: ${words}`);
    const isShortened = isCut || text.scrollHeight > text.clientHeight * 1.3;
    if (isShortened && text.matches("h1")) faults.push(`heading cut: ${words}`);
  }

  const targets = "button, input, textarea, [tabindex='0'][role]:not([role=dialog], [role=none])";
  for (const target of [...root.querySelectorAll<HTMLElement>(targets)].filter(isShown)) {
    const { offsetWidth: width, offsetHeight: height } = target;
    if (Math.min(width, height) < 44)
      faults.push(`${width}×${height}: ${target.ariaLabel ?? target.textContent}`);
  }
  return faults;
}

const WINDOWS = [
  { width: 320, height: 568, textSize: "150%" },
  { width: 390, height: 844, textSize: "100%" },
  { width: 1440, height: 900, textSize: "100%" },
];

for (const { textSize, ...size } of WINDOWS) {
  test(`every screen fits ${size.width} points with text at ${textSize}`, async ({ page }) => {
    await page.setViewportSize(size);
    await page.addInitScript((percent) => {
      addEventListener(
        "DOMContentLoaded",
        () => (document.documentElement.style.fontSize = percent),
      );
    }, textSize);
    await onEveryScreen(page, async (name) => {
      await page.evaluate(() => document.fonts.ready);
      // Some parts take their size from a measurement, a frame after they are first drawn.
      const settling = { message: name, timeout: 2000 };
      await expect.soft.poll(() => page.evaluate(misfits), settling).toEqual([]);
    });
  });
}
