export function keepStorage() {
  // Pages served over plain HTTP cannot ask, and a refusal leaves things as they were.
  navigator.storage?.persist().catch(() => {});
}
