// Loaded on demand through `loadEngine`. One entry keeps all of this in one chunk, off the launch path.
export { exportHistory, exportLibrary } from "@tracker/importers/export";
export { mediaTracker } from "@tracker/importers/outside/media-tracker";
export { syncOutside } from "@tracker/importers/outside/sync";
export { planImport } from "@tracker/importers/plan/plan-import";
export { mergeTitles, rematch } from "@tracker/importers/rematch";
export { concerning, reversalsOf, undoEdits } from "@tracker/importers/undo";
