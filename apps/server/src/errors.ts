export const messageOf = (error: unknown) =>
  error instanceof Error ? error.message : String(error);

/** All that is logged of an error, since its other fields may hold what a member sent. */
export const stackOf = (error: unknown) => (error instanceof Error ? error.stack : String(error));
