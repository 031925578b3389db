// A tap on a notification can come before the app listens: it may be what starts the app.
let listener = null;
let unheard = null;

export const reportTap = data => {
  if (listener) listener(data);
  else unheard = data;
};

/** PushGateway's `onTap`, for an adapter that calls `reportTap`. */
export const onTap = newListener => {
  listener = newListener;
  if (unheard) listener(unheard);
  unheard = null;
  return () => (listener = null);
};
