import type { Page } from "@playwright/test";

/** Picks files on the Import screen. */
export async function chooseFiles(page: Page, contents: Record<string, string | Uint8Array>) {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose files" }).click();
  const files = Object.entries(contents).map(([name, content]) => ({
    name,
    mimeType: "",
    buffer: Buffer.from(content),
  }));
  await (await chooser).setFiles(files);
}

/** From the Import screen. */
export async function undoLastImport(page: Page) {
  await page.getByRole("button", { name: /Undo last import/ }).click();
  await page.getByRole("dialog").getByText("Undo import").click();
  await page.getByText("The import was undone").waitFor();
}

/** An import's undo is stored after the import itself, so a test waits for it before it reloads. */
export const undoIsStored = (page: Page) =>
  page.waitForFunction(() => localStorage.getItem("preferences\\last-import")?.includes("parts"));
