import { PdfFrame } from './PdfFrame.jsx';

const hold = ({ type, bytes }) => {
  const uri = URL.createObjectURL(new Blob([bytes], { type }));
  return { uri, release: () => URL.revokeObjectURL(uri) };
};

export const documentPorts = {
  documents: { hold, PdfFrame: navigator.pdfViewerEnabled ? PdfFrame : null },
};
