/**
 * `uri` can be shown in an Image; `part` is what FormData takes.
 * @typedef {{ name: string, type: string, size: number, uri: string, part: * }} PickedFile
 *
 * `ports.pickers`. Each gives null when the person backs out.
 * @typedef {object} Pickers
 * @property {() => Promise<PickedFile | null>} photo
 * @property {(mediaTypes: string[]) => Promise<PickedFile | null>} document
 *
 * `ports.saveFile` downloads a file, or opens the share sheet with it.
 * @typedef {(file: { name: string, type: string, bytes: ArrayBuffer }) => Promise<void>} SaveFile
 *
 * `ports.DateInput` is the platform's date picker, as a component. Its dates are YYYY-MM-DD.
 * @typedef {object} DateInputProps
 * @property {string} label
 * @property {string} value Empty until a date is chosen.
 * @property {(date: string) => void} onChange
 * @property {string} opensAt Where an empty picker starts.
 * @property {string} [min]
 * @property {string} [max]
 * @property {boolean} invalid
 * @property {object} boxStyle
 * @property {object} textStyle
 */
