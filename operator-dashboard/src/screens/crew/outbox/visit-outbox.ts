import type { Stop } from '@holgabun/contracts/collections/stops';
import { type LineResult, VISIT_UNDO_PERIOD_MS } from '@holgabun/contracts/collections/visits';
import { addDuration } from '@holgabun/contracts/common/seoul-time';
import { hasErrorCode } from '../../../api/api-error';
import { getServerNow } from '../../../api/server-time';
import {
  deleteEntry,
  isEntryPending,
  type OutboxEntry,
  readEntries,
  writeEntry,
} from './outbox-storage';
import { findPermanentError, sendUndo, sendVisit } from './visit-requests';

interface OutboxCallbacks {
  onStopChanged: (stop: Stop) => void;
  onSessionExpired: () => void;
}

/**
 * Stores each visit on the phone before it is sent, and repeats it until the server answers. The
 * server records a visit's id once, so a repeat after a lost response or from another tab is harmless.
 */
export class VisitOutbox {
  private entries: OutboxEntry[];
  private isSending = false;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly operatorId: string,
    private readonly callbacks: OutboxCallbacks,
  ) {
    this.entries = readEntries(operatorId);
  }

  readonly getEntries = (): OutboxEntry[] => this.entries;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Throws when the browser's storage is full. */
  enqueueVisit(stop: Stop, results: LineResult[], photosByLineId: Record<string, string>): void {
    writeEntry(this.operatorId, {
      stopId: stop.id,
      reservationNo: stop.reservationNo,
      visit: { id: crypto.randomUUID(), visitedAt: getServerNow().toISOString(), results },
      photosByLineId,
      status: 'queued',
      hasWarning: false,
    });
    void this.sendPendingEntries();
  }

  /** A queued visit is undone on the server too, because it may have arrived without a response. */
  enqueueUndo(visitId: string): void {
    this.updateEntry(visitId, { status: 'undo_queued', photosByLineId: {}, hasWarning: false });
    void this.sendPendingEntries();
  }

  dismissWarning(visitId: string): void {
    this.updateEntry(visitId, { hasWarning: false });
  }

  async sendPendingEntries(): Promise<void> {
    this.deleteExpiredEntries();
    this.reloadEntries();
    if (this.isSending) {
      return;
    }
    this.isSending = true;
    // A stop's entries stay in order, and a server error on one stop does not block the others.
    const failedStopIds = new Set<string>();
    const findNextEntry = (): OutboxEntry | undefined =>
      this.entries.find((entry) => isEntryPending(entry) && !failedStopIds.has(entry.stopId));
    for (let entry = findNextEntry(); entry; entry = findNextEntry()) {
      try {
        await this.sendEntry(entry);
      } catch (error) {
        if (hasErrorCode(error, 'UNAUTHENTICATED')) {
          this.callbacks.onSessionExpired();
        }
        if (!hasErrorCode(error, 'INTERNAL_ERROR')) {
          break;
        }
        failedStopIds.add(entry.stopId);
      }
    }
    this.isSending = false;
  }

  /** Throws when the entry must be retried. */
  private async sendEntry(entry: OutboxEntry): Promise<void> {
    const isUndo = entry.status === 'undo_queued';
    try {
      await (isUndo ? this.deliverUndo(entry) : this.deliverVisit(entry));
    } catch (error) {
      const permanentError = findPermanentError(error);
      if (!permanentError) {
        throw error;
      }
      const status = isUndo ? 'recorded' : 'refused';
      this.settleEntry(entry, { status, error: permanentError, hasWarning: true });
    }
  }

  private async deliverVisit(entry: OutboxEntry): Promise<void> {
    const { outcome, stop } = await sendVisit(entry);
    this.callbacks.onStopChanged(stop);
    this.settleEntry(entry, { status: outcome, hasWarning: outcome !== 'recorded' });
  }

  private async deliverUndo(entry: OutboxEntry): Promise<void> {
    const stop = await sendUndo(entry);
    if (stop) {
      this.callbacks.onStopChanged(stop);
    }
    deleteEntry(this.operatorId, entry.visit.id);
    this.reloadEntries();
  }

  /** Leaves an entry pending when the crew undid it while its request was in flight. */
  private settleEntry({ visit, status }: OutboxEntry, fields: Partial<OutboxEntry>): void {
    if (this.findEntry(visit.id)?.status === status) {
      this.updateEntry(visit.id, { ...fields, photosByLineId: {} });
    }
  }

  private findEntry(visitId: string): OutboxEntry | undefined {
    return readEntries(this.operatorId).find((entry) => entry.visit.id === visitId);
  }

  private updateEntry(visitId: string, fields: Partial<OutboxEntry>): void {
    const entry = this.findEntry(visitId);
    if (entry) {
      writeEntry(this.operatorId, { ...entry, ...fields });
    }
    this.reloadEntries();
  }

  private deleteExpiredEntries(): void {
    const cutoff = addDuration(getServerNow(), -VISIT_UNDO_PERIOD_MS).toISOString();
    for (const entry of this.entries) {
      if (!isEntryPending(entry) && !entry.hasWarning && entry.visit.visitedAt < cutoff) {
        deleteEntry(this.operatorId, entry.visit.id);
      }
    }
  }

  private reloadEntries(): void {
    this.entries = readEntries(this.operatorId);
    this.listeners.forEach((listener) => listener());
  }
}
