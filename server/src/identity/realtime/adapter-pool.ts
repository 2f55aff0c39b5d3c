import pg from 'pg';
import { CONNECTION_TIMEOUT_MS, logPoolErrors } from '../../platform/database/database-options.ts';

const POOL_SIZE = 3;

type ConnectCallback = Parameters<pg.Pool['connect']>[0];

/** The pool of the socket.io adapter, which does not always release its LISTEN client. */
export class AdapterPool extends pg.Pool {
  private listenerConnection?: Promise<pg.PoolClient>;

  constructor(databaseUrl: string) {
    super({
      connectionString: databaseUrl,
      max: POOL_SIZE,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    logPoolErrors(this);
    this.releaseEndedClients();
  }

  /** `Pool.query` passes a callback. Only the adapter's LISTEN client uses the promise form. */
  override connect(): Promise<pg.PoolClient>;
  override connect(callback: ConnectCallback): void;
  override connect(callback?: ConnectCallback): Promise<pg.PoolClient> | undefined {
    if (callback) {
      super.connect(callback);
      return undefined;
    }
    this.listenerConnection = super.connect();
    return this.listenerConnection;
  }

  /**
   * Resolves once the adapter's LISTEN has succeeded or failed. An adapter that is closed earlier
   * keeps the client, so `end` would never resolve.
   */
  async waitForListener(): Promise<void> {
    // A client runs its queries in order, so this one completes after the LISTEN.
    await Promise.allSettled([this.listenerConnection?.then((client) => client.query('SELECT 1'))]);
  }

  /** The adapter abandons a client whose connection drops, which would leak one slot each time. */
  private releaseEndedClients(): void {
    const checkedOutClients = new Set<pg.PoolClient>();
    this.on('acquire', (client) => checkedOutClients.add(client));
    this.on('release', (_error, client) => checkedOutClients.delete(client));
    this.on('connect', (client) => {
      client.once('end', () => {
        if (checkedOutClients.has(client)) {
          client.release(true);
        }
      });
    });
  }
}
