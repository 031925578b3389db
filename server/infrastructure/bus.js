import { EventEmitter } from 'node:events';
import pg from 'pg';
import sql from 'sql-template-tag';

const NOTIFY_LIMIT_BYTES = 7900;
const RETRY_MS = 500;

/** Published in this process when the bus is back after a gap, in which messages were lost. */
export const BUS_RESTORED = 'bus-restored';

/** Carries messages to the subscribers of a topic in every server process, this one included. */
export const openBus = async ({ db, sealer, settings, log }) => {
  const subscribers = new EventEmitter().setMaxListeners(0);
  let listener;
  let retry;
  let closed = false;
  // A chain, so that a short message cannot overtake a long one that is being fetched.
  let deliveries = Promise.resolve();

  const fetchLong = async id => {
    const row = await db.one(sql`SELECT sealed_message FROM long_messages WHERE id = ${id}`);
    return sealer.open(row.sealedMessage);
  };

  const deliver = async ({ topic, message, longId }) => {
    if (subscribers.listenerCount(topic) > 0)
      subscribers.emit(topic, longId ? await fetchLong(longId) : message);
  };

  const listen = async () => {
    listener = new pg.Client({
      connectionString: settings.databaseUrl,
      connectionTimeoutMillis: 10_000,
      // This connection only listens, so nothing else would show that it has gone dead.
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
    });
    listener.on('notification', ({ payload }) => {
      deliveries = deliveries
        .then(() => deliver(JSON.parse(payload)))
        .catch(err => log.error({ err }, 'message not delivered'));
    });
    listener.on('error', err => log.warn({ err }, 'message connection lost'));
    listener.once('end', () => {
      if (!closed) retry = setTimeout(listenAgain, RETRY_MS);
    });
    await listener.connect();
    await listener.query('LISTEN alento');
  };

  const listenAgain = () =>
    listen()
      .then(() => subscribers.emit(BUS_RESTORED))
      .catch(err => log.warn({ err }, 'message connection still down'));

  const envelopeFor = async (queries, topic, message) => {
    const whole = JSON.stringify({ topic, message });
    if (Buffer.byteLength(whole) <= NOTIFY_LIMIT_BYTES) return whole;
    const { id } = await queries.one(
      sql`INSERT INTO long_messages (sealed_message) VALUES (${sealer.seal(message)}) RETURNING id`,
    );
    return JSON.stringify({ topic, longId: id });
  };

  await listen();
  return {
    /** Given a transaction, the message leaves when it commits. */
    publish: async (queries, topic, message) => {
      await queries.send(
        sql`SELECT pg_notify('alento', ${await envelopeFor(queries, topic, message)})`,
      );
    },
    subscribe: (topic, subscriber) => {
      subscribers.on(topic, subscriber);
      return () => subscribers.off(topic, subscriber);
    },
    close: async () => {
      closed = true;
      clearTimeout(retry);
      await listener.end();
      await deliveries;
    },
  };
};
