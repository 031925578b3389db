import { useMutation } from '@tanstack/react-query';
import { showError } from '../api/errors.js';
import { forgetOffline } from '../api/offlineCache.js';
import { serverAnswers } from '../api/watchConnection.js';
import { ports } from '../ports/index.js';
import { useCurtain } from '../store/curtain.js';

const recover = async () => {
  // A copy kept by an earlier release may be what broke. It goes only if it can be fetched again.
  if (await serverAnswers()) await forgetOffline({ type: 'inactive' });
  if (!useCurtain.getState().inCall) await ports.reload?.();
};

/** A mutation that removes what may have caused a crash, and then calls `onRetry`. */
export const useRecovery = onRetry =>
  useMutation({ mutationFn: recover, onError: showError, onSettled: onRetry });
