/** A message rather than a timer, which browsers delay by 4 ms when nested and by a second in a hidden tab. */
export const pause = () =>
  new Promise<void>((resume) => {
    const { port1, port2 } = new MessageChannel();
    port1.addEventListener("message", () => {
      port1.close();
      resume();
    });
    port1.start();
    port2.postMessage("resume");
  });
