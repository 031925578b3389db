import { SECOND } from '@alento/domain/time.js';
import { ports } from '../ports/index.js';
import { useConnection } from '../store/connection.js';
import { send, serverAddress } from './transport.js';

const PROBE_PATH = '/reachable';
const PROBE_EVERY = 3 * SECOND;

export const serverAnswers = async () => {
  // `send` itself records whether the server answered.
  await Promise.allSettled([send({ method: 'head', url: PROBE_PATH })]);
  return !useConnection.getState().offline;
};

/** netinfo is often wrong about reachability, so its news is only a reason to ask our server. */
export const watchConnection = () => {
  let probing = false;
  const probe = async () => {
    if (probing) return;
    probing = true;
    await serverAnswers();
    probing = false;
  };

  // Unless told otherwise, netinfo polls Google.
  ports.network.configure({
    reachabilityUrl: serverAddress(PROBE_PATH),
    reachabilityTest: async response => response.status === 204,
    useNativeReachability: false,
  });
  const stopListening = ports.network.addEventListener(probe);
  const timer = setInterval(() => useConnection.getState().offline && probe(), PROBE_EVERY);
  return () => {
    stopListening();
    clearInterval(timer);
  };
};
