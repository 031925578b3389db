export const lockPorts = () => ({});
