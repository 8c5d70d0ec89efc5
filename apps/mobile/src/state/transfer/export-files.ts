import { t } from "@lingui/core/macro";

import { saveFile } from "@/platform/save-file";
import { LibraryError } from "@tracker/library/store/library-error";

import { saveFailureMessage } from "../library/perform";
import { showToast } from "../toast";
import { loadEngine, openContext } from "./context";

export async function saveExport(kind: "library" | "history") {
  try {
    const [engine, { library, moment, pause }] = await Promise.all([loadEngine(), openContext()]);
    const name = `tracker-${kind}-${moment.today}`;
    await saveFile(
      kind === "library"
        ? {
            name: `${name}.json`,
            mimeType: "application/json",
            content: await engine.exportLibrary(library, moment.now, pause),
          }
        : {
            name: `${name}.csv`,
            mimeType: "text/csv",
            content: await engine.exportHistory(library, pause),
          },
    );
  } catch (error) {
    const message =
      error instanceof LibraryError
        ? saveFailureMessage(error)
        : t`The export couldn't be saved. Free some space and try again.`;
    showToast({ tone: "error", message });
  }
}
