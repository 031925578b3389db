export const documentPorts = () => ({});
