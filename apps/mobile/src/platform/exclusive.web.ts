/** Pages served over plain HTTP have no locks. */
export const exclusively = async <T>(name: string, work: () => Promise<T>): Promise<T> =>
  navigator.locks ? navigator.locks.request(name, work) : work();
