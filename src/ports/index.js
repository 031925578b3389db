/**
 * What an entry hands to the app. The files beside this one describe each interface.
 *
 * @typedef {object} Ports
 * @property {string} serverUrl The server's origin, with no slash at the end.
 * @property {string[]} deviceLanguages Language tags, the preferred one first.
 * @property {object} network netinfo's `configure` and `addEventListener`.
 * @property {(() => Promise<void>) | null} reload Loads the app's code again, as a browser must after
 *   a part failed to arrive or a release replaced it. Null where all of it is installed.
 */
export const ports = {};

export const installPorts = given => Object.assign(ports, given);
