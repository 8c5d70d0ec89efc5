/** Lets taps and drawing run before a long job goes on. */
export const pause = () => new Promise<void>((resume) => setTimeout(resume, 0));
