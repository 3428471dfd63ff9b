import sharp from 'sharp';

/** Builds a one-page A4 PDF. The text must be Latin-1 without parentheses. */
export function buildPdf(title: string, lines: string[]): Buffer {
  const text = `BT /F1 20 Tf 60 770 Td (${title}) Tj /F1 13 Tf 34 TL ${lines.map((line) => `(${line}) '`).join(' ')} ET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${text.length} >>\nstream\n${text}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>',
  ];
  const entryCount = objects.length + 1;
  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${entryCount}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${entryCount} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + crossReferences + trailer, 'latin1');
}

function renderJpeg(shapes: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200" viewBox="0 0 800 600" font-family="sans-serif">${shapes}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

function drawFraction(x: number, numerator: number, denominator: number): string {
  return `<text x="${x}" y="235">${numerator}</text><text x="${x}" y="300">${denominator}</text>`;
}

export function buildBlackboardImage(): Promise<Buffer> {
  return renderJpeg(`
    <rect width="800" height="600" fill="#A9794A"/><rect x="18" y="18" width="764" height="548" fill="#23483B"/>
    <rect x="590" y="556" width="60" height="10" rx="4" fill="#F5F3E7"/>
    <g fill="#F5F3E7" font-size="44">
      <text x="60" y="100" font-size="48">Brüche addieren</text>
      ${drawFraction(70, 1, 2)}<text x="130" y="266">+</text>${drawFraction(200, 1, 4)}<text x="260" y="266">=</text>
      ${drawFraction(330, 2, 4)}<text x="390" y="266">+</text>${drawFraction(460, 1, 4)}
      <text x="60" y="400" font-size="30">Erst erweitern, dann die Zähler addieren!</text>
      <text x="60" y="500" font-size="38" fill="#FFE27A">HA: S. 42, Nr. 3 bis 5</text>
    </g>
    <path d="M650 250V165A85 85 0 1 1 565 250Z" fill="#F2A6B8" opacity="0.8"/>
    <g fill="none" stroke="#F5F3E7" stroke-width="4" stroke-linecap="round">
      <path d="M60 120Q260 112 460 121M60 252h48M190 252h48M320 252h48M450 252h48M650 165v170M565 250h170"/>
      <circle cx="650" cy="250" r="85"/>
    </g>`);
}

export function buildCellImage(): Promise<Buffer> {
  return renderJpeg(`
    <rect width="800" height="600" fill="#FBF8EE"/><text x="60" y="80" font-size="38" fill="#263238">Die Pflanzenzelle</text>
    <rect x="90" y="130" width="440" height="400" rx="70" fill="#DDF0C8" stroke="#4C8C3A" stroke-width="18"/>
    <rect x="240" y="260" width="240" height="170" rx="80" fill="#C5E4F5" stroke="#5A9BC4" stroke-width="4"/>
    <circle cx="200" cy="220" r="52" fill="#D9BDE8" stroke="#7E4FA0" stroke-width="4"/><circle cx="208" cy="214" r="16" fill="#7E4FA0"/>
    <g fill="#3F9B4B"><ellipse cx="160" cy="370" rx="20" ry="38"/><ellipse cx="250" cy="475" rx="38" ry="20"/><ellipse cx="420" cy="475" rx="38" ry="20"/><ellipse cx="370" cy="180" rx="38" ry="20"/></g>
    <path d="M515 155H610M235 230H610M420 345H610M440 475H610" stroke="#263238" stroke-width="2"/>
    ${[165, 240, 355, 485].map((y, index) => `<text x="625" y="${y}" font-size="30">${index + 1}</text>`).join('')}
    <path d="M655 168h100M655 243h100M655 358h100M655 488h100" stroke="#90A4AE" stroke-width="2" stroke-dasharray="4 5"/>`);
}
