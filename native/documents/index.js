export const documentPorts = {};
