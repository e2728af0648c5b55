import sharp from "sharp";

interface PictureOptions {
  /** Each value gives other colours and buildings. */
  seed?: number;
  width?: number;
  height?: number;
}

function drawBuilding(index: number, seed: number, hue: number): string {
  const x = 6 + index * 31;
  const floorCount = 3 + ((seed * 7 + index * index * 3 + index) % 6);
  const top = 96 - floorCount * 8;
  const windows = Array.from(
    { length: floorCount * 3 },
    (_value, windowIndex) =>
      `<rect x="${x + 3 + (windowIndex % 3) * 7}" y="${top + 3 + Math.floor(windowIndex / 3) * 8}" width="4" height="4" fill="#fff6d8"/>`
  );
  return `<rect x="${x}" y="${top}" width="24" height="${100 - top}" fill="hsl(${hue + index * 9}, 22%, ${34 + index * 5}%)"/>${windows.join("")}`;
}

/** A JPEG of a street. */
export function generatePicture({
  seed = 0,
  width = 1280,
  height = 960
}: PictureOptions = {}): Promise<Buffer> {
  const hue = (200 + seed * 47) % 360;
  const buildings = [0, 1, 2, 3, 4].map(index =>
    drawBuilding(index, seed, hue)
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 160 120" preserveAspectRatio="xMidYMax slice">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="hsl(${hue}, 65%, 70%)"/><stop offset="1" stop-color="#fdf1dc"/></linearGradient>
    <rect width="160" height="120" fill="url(#sky)"/>
    <circle cx="${20 + ((seed * 37) % 120)}" cy="18" r="8" fill="#fff8e1"/>
    ${buildings.join("")}
    <rect y="100" width="160" height="20" fill="#46515a"/>
    <path d="M0 110H160" stroke="#f4f4f4" stroke-dasharray="8 6"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
