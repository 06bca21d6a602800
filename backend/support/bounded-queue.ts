import { throttled } from './refusal';

const RETRY_SECONDS = 5;

/** Whom work is for, from wide to narrow, such as a network address and then an e-mail address that is tried from it. */
export type Owner = readonly string[];

export type Queue = <Result>(owner: Owner, work: () => Promise<Result>) => Promise<Result>;

interface Limits {
  atOnce: number;
  /** How many of those may share the first part of their owner. */
  perOwner?: number;
  waiting: number;
  /** After this long in line, a job is refused. */
  waitMs?: number;
}

interface Job {
  start(): void;
  refuse(): void;
}

/** A line for each owner, in the order of their turns. Each is divided in the same way by the owner's next part. */
class Line {
  size = 0;
  private readonly parts = new Map<string | Job, Line | Job>();

  add([name, ...rest]: Owner, job: Job): void {
    this.size++;
    if (name === undefined) return void this.parts.set(job, job);
    const known = this.parts.get(name);
    const line = known instanceof Line ? known : new Line();
    this.parts.set(name, line);
    line.add(rest, job);
  }

  /** The oldest job of the first owner who may start one. That owner then goes to the back. */
  takeNext(mayStart: (name: string | Job) => boolean = () => true): Job | undefined {
    for (const [name, part] of this.parts) {
      if (!mayStart(name)) continue;
      this.size--;
      this.parts.delete(name);
      if (!(part instanceof Line)) return part;
      const job = part.takeNext();
      if (part.size > 0) this.parts.set(name, part);
      return job;
    }
    return undefined;
  }

  /** The newest job of the owner who has the most waiting. */
  takeSurplus(): Job {
    const sizeOf = (part: Line | Job): number => (part instanceof Line ? part.size : 1);
    const [name, part] = [...this.parts].reduce((longest, next) =>
      sizeOf(next[1]) >= sizeOf(longest[1]) ? next : longest,
    );
    this.size--;
    if (sizeOf(part) === 1) this.parts.delete(name);
    return part instanceof Line ? part.takeSurplus() : part;
  }
}

/**
 * Runs costly work a few at a time, for each owner in turn. When more wait than could be served in time, the owner with
 * the longest line is refused. So one owner may use the whole queue, but only while nobody else wants it.
 */
export function boundedQueue({ atOnce, perOwner = atOnce, waiting, waitMs }: Limits): Queue {
  const line = new Line();
  const running: (string | undefined)[] = [];
  const mayStart = (name: string | Job): boolean =>
    running.filter((other) => other === name).length < perOwner;
  const startNext = (): void => void (running.length < atOnce && line.takeNext(mayStart)?.start());

  return async (owner, work) => {
    await new Promise<void>((resolve, reject) => {
      let refused = false;
      const refuse = (): void => {
        refused = true;
        reject(throttled(RETRY_SECONDS));
      };
      const timer = waitMs === undefined ? undefined : setTimeout(refuse, waitMs).unref();
      const start = (): void => {
        clearTimeout(timer);
        if (refused) return startNext();
        running.push(owner[0]);
        resolve();
      };
      line.add(owner, { start, refuse });
      startNext();
      if (line.size > waiting) line.takeSurplus().refuse();
    });
    try {
      return await work();
    } finally {
      running.splice(running.indexOf(owner[0]), 1);
      startNext();
    }
  };
}
