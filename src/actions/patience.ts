/** Rejects when a service takes longer than `ms` to answer. */
export function within<T>(ms: number, ask: () => Promise<T>): Promise<T> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<T>((resolve, reject) => {
    timer = setTimeout(() => reject(new Error('No answer in time.')), ms);
    ask().then(resolve, reject);
  }).finally(() => clearTimeout(timer));
}

/** For side work whose failure must not fail the save that it follows. */
export const quietly = <T>(work: Promise<T>): Promise<T | null> => work.catch(() => null);
