const FILL_PARENT = { position: 'absolute', width: '100%', height: '100%', border: 0 };

/** The browser's own viewer, with the page as wide as the frame. */
export const PdfFrame = ({ uri, label }) => (
  <iframe title={label} src={`${uri}#navpanes=0&view=FitH`} style={FILL_PARENT} />
);
