import { untilKilled } from './state';

export interface TaskBody {
  data: object | null;
  error: { code: number; message: string } | null;
}

type Executor = (body: TaskBody) => Promise<unknown>;

export const tasks = untilKilled('tasks', () => ({ defined: new Map<string, Executor>() }));

export function defineTask(name: string, executor: Executor): void {
  tasks.defined.set(name, executor);
}
