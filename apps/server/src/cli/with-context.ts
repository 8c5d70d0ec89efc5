import { closeDatabases } from "@tracker/db/open";

import { type Context, openContext } from "../context";

/** Opens the operator's data for the length of one command. */
export async function withContext(work: (context: Context) => unknown) {
  const context = openContext(process.env);
  try {
    await work(context);
  } finally {
    closeDatabases(context);
  }
}
