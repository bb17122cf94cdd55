import { Interruption } from '@/core/importing/interruption';
import { outcomeOf, type Outcome } from '@/core/importing/job';
import type { PostedJob } from './messages';

interface Task {
  job: PostedJob;
  resolve(outcome: Outcome): void;
  reject(error: Error): void;
}

const DIED = 'Reading this file stopped unexpectedly. Try importing it again on its own.';
const CANNOT_START = 'The import could not run in this browser. Reload the page and try again.';
/** With no answer in between, the fault is not in the files. */
const MAX_DEATHS_IN_A_ROW = 8;

/** Starts workers as they are needed. One that dies costs the job it was on, and is replaced. */
export class WorkerPool {
  private readonly queues = new Map<Worker, Task[]>();
  private deathsInARow = 0;
  private closedBy: Error | undefined;

  constructor(
    private readonly size: number,
    private readonly startWorker: () => Worker,
  ) {}

  run(job: PostedJob): Promise<Outcome> {
    return new Promise((resolve, reject) => this.post({ job, resolve, reject }));
  }

  close(reason: string): void {
    this.closedBy ??= new Interruption(reason);
    for (const [worker, tasks] of this.queues) {
      worker.terminate();
      for (const task of tasks) task.reject(this.closedBy);
    }
    this.queues.clear();
  }

  private post(task: Task): void {
    if (this.closedBy) return task.reject(this.closedBy);
    const [idlest] = [...this.queues].sort(([, a], [, b]) => a.length - b.length);
    const canGrow = this.queues.size < this.size && idlest?.[1].length !== 0;
    const [worker, tasks] = canGrow ? this.grow() : idlest;
    tasks.push(task);
    worker.postMessage(task.job);
  }

  private grow(): [Worker, Task[]] {
    const worker = this.startWorker();
    const tasks: Task[] = [];
    worker.onmessage = ({ data }: MessageEvent<Outcome>) => {
      this.deathsInARow = 0;
      tasks.shift()?.resolve(data);
    };
    worker.onerror = worker.onmessageerror = (event: Event) => {
      event.preventDefault();
      if (++this.deathsInARow >= MAX_DEATHS_IN_A_ROW) return this.close(CANNOT_START);
      worker.terminate();
      this.queues.delete(worker);
      const [current, ...waiting] = tasks.splice(0);
      current?.resolve(outcomeOf({ skipped: [{ source: current.job.source, reason: DIED }] }));
      for (const task of waiting) this.post(task);
    };
    this.queues.set(worker, tasks);
    return [worker, tasks];
  }
}
