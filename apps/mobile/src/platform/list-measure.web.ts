import * as dom from "@shopify/flash-list/dist/recyclerview/utils/measureLayout.web";

// metro.config.js has FlashList measure through this file. A screen behind another is `display: none`,
// where every row is zero high, so the list would draw all of them to fill itself.

type Layout = ReturnType<typeof dom.measureParentSize>;

const isHidden = (element: Element) => element.getClientRects().length === 0;

function heldWhileHidden<Rest extends unknown[]>(
  measure: (view: Element, ...rest: Rest) => Layout,
) {
  const latest = new WeakMap<Element, Layout>();
  return (view: Element, ...rest: Rest) => {
    const layout = (isHidden(view) && latest.get(view)) || measure(view, ...rest);
    latest.set(view, layout);
    return layout;
  };
}

/** @public */
export const { areDimensionsNotEqual } = dom;
/** @public */
export const measureParentSize = heldWhileHidden(dom.measureParentSize);
/** @public */
export const measureFirstChildLayout = heldWhileHidden(dom.measureFirstChildLayout);
/** @public */
export const measureItemLayout = (item: Element, before: Layout | undefined) =>
  before && isHidden(item)
    ? { x: 0, y: 0, width: before.width, height: before.height }
    : dom.measureItemLayout(item, before);
