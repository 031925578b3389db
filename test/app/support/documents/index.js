import { documentPorts as phoneDocumentPorts } from '../../../../native/documents/index.js';

// The phone's adapter has no native code, so the tests run the real one.
export const documentPorts = () => phoneDocumentPorts;
