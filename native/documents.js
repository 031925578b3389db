import { Buffer } from 'buffer';

const hold = ({ type, bytes }) => ({
  uri: `data:${type};base64,${Buffer.from(bytes).toString('base64')}`,
});

// A phone opens a PDF in another app, through ports.saveFile.
export const documentPorts = { documents: { hold, PdfFrame: null } };
