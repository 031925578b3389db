/**
 * Gives `pauseAfter(failures)`, which doubles from `first` up to `longest`. It is partly random, so
 * that everyone a restarted server dropped does not come back at once.
 */
export const backoff = (first, longest) => failures =>
  Math.min(first * 2 ** failures, longest) * (1 - Math.random() / 2);
