interface KeyState {
  holderCount: number;
  waiters: (() => void)[];
}

/** Admits `permitCount` holders for each key, and later callers in the order of their arrival. */
export class KeyedSemaphore {
  private readonly statesByKey = new Map<string, KeyState>();

  constructor(private readonly permitCount: number) {}

  /** Counts the holders and the waiters of `key`. */
  countCallers(key: string): number {
    const state = this.statesByKey.get(key);
    return state ? state.holderCount + state.waiters.length : 0;
  }

  /** Returns the function that releases the permit. Call it exactly once. */
  async acquirePermit(key: string): Promise<() => void> {
    const state = this.statesByKey.get(key) ?? { holderCount: 0, waiters: [] };
    this.statesByKey.set(key, state);
    if (state.holderCount < this.permitCount) {
      state.holderCount += 1;
    } else {
      await new Promise<void>((resolve) => state.waiters.push(resolve));
    }
    return () => this.releasePermit(key, state);
  }

  async runWithPermit<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
    const releasePermit = await this.acquirePermit(key);
    try {
      return await task();
    } finally {
      releasePermit();
    }
  }

  private releasePermit(key: string, state: KeyState): void {
    const admitWaiter = state.waiters.shift();
    if (admitWaiter) {
      admitWaiter();
      return;
    }
    state.holderCount -= 1;
    if (state.holderCount === 0) {
      this.statesByKey.delete(key);
    }
  }
}
