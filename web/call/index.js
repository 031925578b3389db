export const callPorts = {};
