/**
 * `ports.room` carries the frames of one session's room. docs/rules/calls.md lists them.
 * @typedef {object} Room
 * @property {(roomId: string, listener: RoomListener) => RoomLine} connect
 *
 * Nothing is heard before `connect` has returned, or after the line's own `close`.
 * @typedef {object} RoomListener
 * @property {() => void} onOpen
 * @property {(frame: { type: string }) => void} onFrame
 * @property {(closing: { code: number, reason: string }) => void} onClose
 *
 * @typedef {object} RoomLine
 * @property {(frame: { type: string }) => void} send
 * @property {() => void} close
 */
