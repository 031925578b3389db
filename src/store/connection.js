import { create } from 'zustand';

/** Offline means that our server did not answer, whatever the device believes about its network. */
export const useConnection = create(() => ({ offline: false }));

export const useOffline = () => useConnection(connection => connection.offline);

export const onReconnect = listener =>
  useConnection.subscribe(({ offline }, before) => {
    if (before.offline && !offline) listener();
  });
