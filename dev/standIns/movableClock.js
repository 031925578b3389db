export const createMovableClock = () => {
  let read = Date.now;
  return {
    now: () => new Date(read()),
    /** Holds the clock at the instant, or lets it run from there. Null returns to real time. */
    set: (instant, { running = false } = {}) => {
      const target = new Date(instant ?? Date.now()).getTime();
      const lead = target - Date.now();
      read = running || instant === null ? () => Date.now() + lead : () => target;
    },
  };
};
