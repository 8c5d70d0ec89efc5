import type { PropsWithChildren } from "react";

/** A finger needs none. */
export const ShelfArrows = ({ children }: PropsWithChildren) => children;
