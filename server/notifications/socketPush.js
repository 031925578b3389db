import { EventEmitter } from 'node:events';

const TOPIC = 'push';

/** The server's side of PushGateway: reaches people's open apps over our own sockets. */
export const createSocketPush = bus => {
  const listeners = new EventEmitter().setMaxListeners(0);
  bus.subscribe(TOPIC, deliveries => {
    for (const { userId, message } of deliveries) listeners.emit(userId, message);
  });
  return {
    /** Takes a list of `{ userId, message }`, which leave together when the transaction commits. */
    send: (tx, deliveries) => bus.publish(tx, TOPIC, deliveries),
    listen: (userId, listener) => {
      listeners.on(userId, listener);
      return () => listeners.off(userId, listener);
    },
  };
};
