import type { Clock } from '../src/platform/clock.ts';

export class AdjustableClock implements Clock {
  private offsetMs = 0;
  private frozenInstant: Date | null = null;

  now(): Date {
    return new Date(this.frozenInstant ?? Date.now() + this.offsetMs);
  }

  /** Moves the clock, which runs on from `instant`. */
  moveTo(instant: Date | string): void {
    this.frozenInstant = null;
    this.offsetMs = new Date(instant).getTime() - Date.now();
  }

  advanceBy(durationMs: number): void {
    this.moveTo(new Date(this.now().getTime() + durationMs));
  }

  /** Stops the clock at `instant`, for a test of an exact deadline. */
  freezeAt(instant: Date | string): void {
    this.frozenInstant = new Date(instant);
  }
}
