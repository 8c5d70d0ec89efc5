/**
 * `newer-format`: a later release wrote this library, so this one leaves it alone.
 * `unopened`: storage could not be read.
 * `invalid`: the change is past a limit of its record.
 * `write-failed`: storage refused, and nothing changed.
 * `unfinished`: a bulk change is safely stored, and the rest of it appears at the next launch.
 */
export type LibraryErrorCode =
  | "newer-format"
  | "unopened"
  | "invalid"
  | "write-failed"
  | "unfinished";

export class LibraryError extends Error {
  constructor(
    readonly code: LibraryErrorCode,
    cause?: unknown,
  ) {
    super(`The library could not be changed: ${code}`, { cause });
  }
}

/** For the `catch` of a write that goes straight to storage. */
export function failedWrite(cause: unknown): never {
  throw new LibraryError("write-failed", cause);
}
