/**
 * A system notification. Showing one with the `id` of an earlier one replaces that.
 * @typedef {object} Alert
 * @property {string} id
 * @property {string} title
 * @property {string} body
 * @property {Record<string, string>} data What `onTap` is given.
 *
 * 'latest' holds the newest notices and comes with each connection; 'new' holds one just made.
 * @typedef {{ type: 'latest' | 'new', notices: object[] }} PushMessage
 *
 * 'denied' may still be asked for; 'blocked' can be changed only in the system's settings.
 * @typedef {'granted' | 'denied' | 'blocked' | 'unavailable'} Permission
 *
 * `ports.push`. Each `on…` gives a function that stops listening.
 * @typedef {object} PushGateway
 * @property {() => Promise<object>} registerToken Tells the server of this device.
 * @property {(listener: (message: PushMessage) => void) => Function} onMessage
 * @property {(alert: Alert, at: number) => Promise<void>} scheduleLocal `at` is a future instant
 *   on the device's own clock.
 * @property {() => Promise<string[]>} pendingLocal The ids that are scheduled and have not shown.
 * @property {(id: string) => Promise<void>} cancelLocal
 * @property {(alert: Alert) => Promise<void>} showLocal
 * @property {() => Promise<void>} clearLocal Removes every alert, scheduled or on show.
 * @property {(listener: (data: object) => void) => Function} onTap
 * @property {() => Promise<Permission>} permission
 * @property {() => Promise<Permission>} requestPermission
 * @property {() => Promise<void>} [openSettings] A page cannot open the browser's settings.
 *
 * `ports.shareLink` copies an address, or opens the share sheet with it.
 * @typedef {(url: string) => Promise<{ copied: boolean }>} ShareLink
 */
