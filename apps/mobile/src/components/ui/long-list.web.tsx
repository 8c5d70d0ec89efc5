import {
  measureElement,
  observeElementOffset,
  observeElementRect,
  useVirtualizer,
  type VirtualizerOptions,
} from "@tanstack/react-virtual";
import {
  type ReactElement,
  useCallback,
  useEffect,
  useLayoutEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import { ScrollView, View } from "react-native";

import { DRAW_DISTANCE } from "@/theme/layout";

import { useIsPainted } from "./below-fold";
import type { LongListProps } from "./long-list";

const USUAL_ROW_HEIGHT = 82;

/** A screen behind another is `display: none`, where all is zero high. Its list stays as it was. */
const HELD_WHILE_HIDDEN = {
  observeElementRect: (list, report) =>
    observeElementRect(list, (rect) => rect.height > 0 && report(rect)),
  observeElementOffset: (list, report) =>
    observeElementOffset(
      list,
      (offset, scrolling) => list.scrollElement?.clientHeight && report(offset, scrolling),
    ),
  measureElement: (row, entry, list) =>
    measureElement(row, entry, list) ||
    (list.measurementsCache[list.indexFromElement(row)]?.size ?? 0),
} satisfies Partial<VirtualizerOptions<Element, Element>>;

type CellProps<Item> = Pick<LongListProps<Item>, "renderItem"> & { item: Item; index: number };

/** A component of its own, so that scrolling does not redraw the rows that stay. */
function Cell<Item>({ renderItem, item, index }: CellProps<Item>): ReactElement {
  return <div className="grid min-w-0 grid-cols-1">{renderItem({ item, index })}</div>;
}

/**
 * FlashList reuses rows out of order, and a browser's Tab key and screen readers follow the order
 * of the document. Here rows are in the document as they are on the screen.
 */
export function LongList<Item>(props: LongListProps<Item>) {
  "use no memo";
  const { ref, data, keyExtractor, renderItem, numColumns = 1, onEndReached } = props;
  const { rowHeight = USUAL_ROW_HEIGHT } = props;
  const scroller = useRef<ScrollView>(null);
  const body = useRef<HTMLDivElement>(null);
  /** Where the rows begin, below the header. */
  const [top, setTop] = useState(0);
  const measureTop = () => body.current?.offsetParent && setTop(body.current.offsetTop);
  useLayoutEffect(() => void measureTop(), []);
  // Rows beyond the screen follow its first frame.
  const beyond = useIsPainted() ? Math.ceil(DRAW_DISTANCE / rowHeight) : 0;
  const count = Math.ceil(data.length / numColumns);
  // oxlint-disable-next-line react/incompatible-library -- The compiler is switched off above.
  const list = useVirtualizer({
    ...HELD_WHILE_HIDDEN,
    count,
    getScrollElement: (): Element | null => scroller.current?.getScrollableNode() ?? null,
    getItemKey: useCallback(
      (row: number) => keyExtractor(data[row * numColumns]!),
      [data, keyExtractor, numColumns],
    ),
    estimateSize: () => rowHeight,
    scrollMargin: top,
    overscan: beyond,
  });
  useImperativeHandle(ref, () => ({ scrollToTop: () => list.scrollToOffset(0) }));

  const rows = list.getVirtualItems();
  const reachedLength = rows.at(-1)?.index === count - 1 ? data.length : 0;
  const reportEnd = useEffectEvent(() => onEndReached?.());
  useEffect(() => {
    if (reachedLength > 0) reportEnd();
  }, [reachedLength]);

  return (
    <ScrollView
      ref={scroller}
      testID={props.testID}
      contentContainerStyle={props.contentContainerStyle}
      keyboardDismissMode={props.keyboardDismissMode}
      keyboardShouldPersistTaps="handled"
      refreshControl={props.refreshControl}
    >
      <View onLayout={measureTop}>{props.ListHeaderComponent}</View>
      <div
        ref={body}
        className="[overflow-anchor:none]"
        style={{ height: list.getTotalSize(), paddingTop: rows[0] && rows[0].start - top }}
      >
        {rows.map(({ key, index: row }) => (
          <div
            key={key}
            ref={list.measureElement}
            data-index={row}
            className="grid"
            style={{ gridTemplateColumns: `repeat(${numColumns}, minmax(0, 1fr))` }}
          >
            {data.slice(row * numColumns, (row + 1) * numColumns).map((item, column) => (
              <Cell
                key={keyExtractor(item)}
                item={item}
                index={row * numColumns + column}
                renderItem={renderItem}
              />
            ))}
          </div>
        ))}
      </div>
      {data.length === 0 && props.ListEmptyComponent}
      {props.ListFooterComponent}
    </ScrollView>
  );
}
