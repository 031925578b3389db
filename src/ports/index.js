/**
 * What an entry hands to the app. The files beside this one describe each interface.
 *
 * @typedef {object} Ports
 * @property {string} serverUrl The server's origin, with no slash at the end.
 * @property {string[]} deviceLanguages Language tags, the preferred one first.
 * @property {object} network netinfo's `configure` and `addEventListener`.
 */
export const ports = {};

export const installPorts = given => Object.assign(ports, given);
