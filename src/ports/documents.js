/**
 * `ports.documents` shows a private file from memory, without writing it to the device.
 *
 * @typedef {object} Documents
 * @property {(file: { type: string, bytes: ArrayBuffer }) => { uri: string, release?: Function }} hold
 *   Gives an address for an Image or a PdfFrame, good until it is released.
 * @property {((props: { uri: string, label: string }) => *) | null} PdfFrame
 *   A component that fills its parent, or null where the platform cannot draw a PDF.
 */
