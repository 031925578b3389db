/** A browser may refuse, as on a low battery. The call is no worse for it, so nothing is shown. */
const askForLock = async () => {
  try {
    return await navigator.wakeLock.request('screen');
  } catch {
    return null;
  }
};

export const keepScreenAwake = () => {
  let asking = askForLock();
  // The lock lapses whenever the tab is hidden.
  const askAgain = () => {
    if (!document.hidden) asking = askForLock();
  };
  document.addEventListener('visibilitychange', askAgain);
  return () => {
    document.removeEventListener('visibilitychange', askAgain);
    asking.then(lock => lock?.release());
  };
};
