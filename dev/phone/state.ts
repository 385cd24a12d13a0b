// Tests kill the app by loading its modules afresh. The phone outlives that, on `globalThis`.

const host = globalThis as { pretendPhone?: Record<string, object> };
const slots = (host.pretendPhone ??= {});

export type Part<T> = T & { reset(): void };

/** State that belongs to the phone, such as its files and permissions. */
export function lasting<T extends object>(name: string, fresh: () => T): Part<T> {
  slots[name] ??= { ...fresh(), reset: () => void Object.assign(slots[name], fresh()) };
  return slots[name] as Part<T>;
}

/** State that dies with the app, such as its listeners. */
export function untilKilled<T extends object>(name: string, fresh: () => T): Part<T> {
  const part = lasting(name, fresh);
  part.reset();
  return part;
}
