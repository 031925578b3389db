export const lockPorts = {};
