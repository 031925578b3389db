import sharp from 'sharp';

const line = (y, size, words, fill = '#1A2B32') =>
  `<text x="600" y="${y}" font-size="${size}" fill="${fill}">${words}</text>`;

/** A credential from a body that does not exist, and says so. */
export const drawCertificate = ({ displayName, registrationNumber }) => {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" text-anchor="middle"
      font-family="Georgia, serif">
      <rect width="1200" height="900" fill="#FDFAF1"/>
      <g fill="none" stroke="#005F73">
        <rect x="36" y="36" width="1128" height="828" stroke-width="8"/>
        <rect x="56" y="56" width="1088" height="788" stroke-width="2"/>
        <path d="M300 455H900" stroke-width="2"/>
      </g>
      ${line(150, 28, 'EXAMPLE BOARD OF PSYCHOLOGY', '#005F73')}
      ${line(240, 60, 'Certificate of Registration')}
      ${line(335, 26, 'This is to certify that')}
      ${line(425, 66, displayName, '#005F73')}
      ${line(510, 26, 'is registered to practise as a psychologist under the number')}
      ${line(575, 42, registrationNumber)}
      <circle cx="600" cy="690" r="58" fill="#D9AE52" stroke="#D9AE52" stroke-width="14" stroke-dasharray="9 6.2"/>
      <circle cx="600" cy="690" r="44" fill="none" stroke="#FDFAF1" stroke-width="3"/>
      ${line(708, 52, 'Ψ', '#FDFAF1')}
      ${line(812, 22, 'Specimen. The board and the person are fictional.', '#5C6B73')}
    </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
};
