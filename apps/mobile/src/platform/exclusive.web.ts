import { inTurn } from "./in-turn";

/** One at a time across all tabs. Pages served over plain HTTP have no locks, and only take turns. */
export const exclusively = async <T>(name: string, work: () => Promise<T>): Promise<T> =>
  navigator.locks ? navigator.locks.request(name, work) : inTurn(name, work);
