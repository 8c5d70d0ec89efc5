/** Runs `work` while no other window of the app runs work of that name. A phone has one window. */
export const exclusively = <T>(_name: string, work: () => Promise<T>): Promise<T> => work();
