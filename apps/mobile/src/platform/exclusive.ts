/** A phone has one window. */
export { inTurn as exclusively } from "./in-turn";
