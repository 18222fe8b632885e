import { EventEmitter, once } from 'node:events';
import { sql } from 'kysely';
import pg from 'pg';
import type { Database } from './schema';

const CHANNEL = 'changes';
const PUBLISH_INTERVAL_MS = 100;
/** A NOTIFY payload is limited to 8,000 bytes. */
const TOPICS_PER_NOTIFICATION = 200;
const RECONNECT_DELAY_MS = 1000;
const MAX_TRACKED_TOPICS = 100_000;

/** Wakes long polls in every server process. A topic is the id of a business or of a QR code. */
export interface ChangeNotifier {
  /** Call after the commit. The first call is sent at once; those that follow it closely share one NOTIFY. */
  publishChange(topic: string): void;
  /** Returns the database time, in microseconds, at or before which `topic` last changed. */
  getCursor(topic: string): number;
  /** Resolves once the cursor of `topic` exceeds `cursor`, `signal` aborts or the notifier closes. */
  waitForChange(topic: string, cursor: number, signal: AbortSignal): Promise<void>;
  close(): Promise<void>;
}

export function createChangePublisher(database: Database, onError: (error: unknown) => void) {
  const pendingTopics = new Set<string>();
  let timer: NodeJS.Timeout | undefined;
  let nextFlushTime = 0;

  // NOTIFY holds a cluster-wide lock through its commit, so it stays out of business transactions.
  async function flushChanges(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    nextFlushTime = performance.now() + PUBLISH_INTERVAL_MS;
    const topics = [...pendingTopics];
    pendingTopics.clear();
    if (topics.length === 0) return;
    await sql`
      select pg_notify(${CHANNEL}, (extract(epoch from clock_timestamp()) * 1e6)::bigint || ' ' || string_agg(topic, ' '))
      from unnest(${topics}::text[]) with ordinality as topics(topic, position)
      group by position / ${TOPICS_PER_NOTIFICATION}`
      .execute(database)
      .catch(onError);
  }

  function publishChange(topic: string): void {
    pendingTopics.add(topic);
    timer ??= setTimeout(() => void flushChanges(), Math.max(0, nextFlushTime - performance.now()));
  }

  return { publishChange, flushChanges };
}

export async function startChangeNotifier(
  connectionString: string,
  database: Database,
  onError: (error: unknown) => void,
): Promise<ChangeNotifier> {
  const { publishChange, flushChanges } = createChangePublisher(database, onError);
  const waiters = new EventEmitter().setMaxListeners(0);
  const cursors = new Map<string, number>();
  let defaultCursor = 0;
  let listener: pg.Client | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isClosed = false;

  function getCursor(topic: string): number {
    return cursors.get(topic) ?? defaultCursor;
  }

  function wakeAllWaiters(): void {
    for (const topic of waiters.eventNames()) if (topic !== 'error') waiters.emit(topic);
  }

  /** Treats every topic as changed, because notifications may have been missed or forgotten. */
  function resetCursors(cursor: number): void {
    cursors.clear();
    defaultCursor = cursor;
    wakeAllWaiters();
  }

  function handleNotification({ payload = '' }: pg.Notification): void {
    const [time, ...topics] = payload.split(' ');
    if (cursors.size >= MAX_TRACKED_TOPICS) resetCursors(Number(time));
    for (const topic of topics) {
      cursors.set(topic, Math.max(Number(time), getCursor(topic) + 1));
      waiters.emit(topic);
    }
  }

  async function connectListener(): Promise<void> {
    const client = new pg.Client({ connectionString, keepAlive: true });
    listener = client;
    client.on('error', onError).on('notification', handleNotification);
    client.once('end', () => {
      if (!isClosed) reconnectTimer = setTimeout(() => void connectListener(), RECONNECT_DELAY_MS);
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      const { rows } = await client.query<{ time: string }>('select (extract(epoch from now()) * 1e6)::bigint as time');
      resetCursors(Number(rows[0]?.time));
    } catch (error) {
      onError(error);
      await client.end();
    }
  }

  await connectListener();
  return {
    publishChange,
    getCursor,
    async waitForChange(topic, cursor, signal) {
      if (!isClosed && getCursor(topic) <= cursor) await once(waiters, topic, { signal }).catch(() => undefined);
    },
    async close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      wakeAllWaiters();
      await Promise.all([flushChanges(), listener?.end()]);
    },
  };
}
