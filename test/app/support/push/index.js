export const pushPorts = () => ({});
