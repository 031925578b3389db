export const pushPorts = {};
