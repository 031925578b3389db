export const callPorts = () => ({});
