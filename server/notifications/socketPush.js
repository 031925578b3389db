const topicOf = userId => `user:${userId}`;

/** The server's side of PushGateway: reaches a user's open apps over our own sockets. */
export const createSocketPush = bus => ({
  send: (tx, userId, message) => bus.publish(tx, topicOf(userId), message),
  listen: (userId, listener) => bus.subscribe(topicOf(userId), listener),
});
