import sharp from 'sharp';

const PLAN_WIDTH = 1000;
const PLAN_HEIGHT = 900;
const WALL_COLOR = '#B9AE9F';
const FLOOR_COLOR = '#FCFAF6';

const ROOM_SHAPES = [
  {name: 'Main Hall', x: 30, y: 30, width: 520, height: 340, fill: '#FFE8D8', seatRowCount: 2},
  {name: 'Lakeview', x: 570, y: 130, width: 400, height: 240, fill: '#E2F0E4', seatRowCount: 0},
  {name: 'Room 101', x: 30, y: 580, width: 320, height: 290, fill: '#E1ECFA', seatRowCount: 1},
  {name: 'Room 102', x: 650, y: 580, width: 320, height: 290, fill: '#EEE5F6', seatRowCount: 1},
];

export const SEED_ROOMS = [
  ...ROOM_SHAPES.map(({name, x, y, width, height}) => ({
    name,
    mapX: (x + width / 2) / PLAN_WIDTH,
    mapY: (y + height / 2) / PLAN_HEIGHT,
  })),
  {name: 'Atrium', mapX: 0.5, mapY: 0.55},
];

function drawRoom({x, y, width, height, fill, seatRowCount}: (typeof ROOM_SHAPES)[number]): string {
  const doorY = y < PLAN_HEIGHT / 2 ? y + height : y;
  const seatRows = Array.from(
    {length: seatRowCount},
    (_, index) => `M${x + 45} ${y + height - 40 - index * 34}h${width - 90}`,
  );
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="16" fill="${fill}" stroke="${WALL_COLOR}" stroke-width="5"/>
    <path d="M${x + width / 2 - 35} ${doorY}h70" stroke="${fill}" stroke-width="9"/>
    <path d="${seatRows.join('')}" stroke="${WALL_COLOR}" stroke-opacity=".45" stroke-width="16" stroke-dasharray="20 10"/>`;
}

/** The ground floor of the sample conference's venue, as a PNG. */
export function drawFloorPlan(): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PLAN_WIDTH * 1.6}" height="${PLAN_HEIGHT * 1.6}" viewBox="0 0 ${PLAN_WIDTH} ${PLAN_HEIGHT}">
    <path d="M36 6H546q28 0 28 28V106H966q28 0 28 28V866q0 28-28 28H36q-30 0-30-28V34q0-28 30-28Z" fill="${FLOOR_COLOR}" stroke="${WALL_COLOR}" stroke-width="7"/>
    ${ROOM_SHAPES.map(drawRoom).join('')}
    <path d="M170 33h240v22q-120 36-240 0Z" fill="#F6C6A3"/>
    <g fill="#F1EDE6" stroke="${WALL_COLOR}" stroke-width="4">
      <rect x="30" y="430" width="190" height="90" rx="14"/><rect x="780" y="430" width="190" height="90" rx="14"/>
      <rect x="405" y="670" width="190" height="66" rx="33"/>
    </g>
    <path d="M430 894h140" stroke="${FLOOR_COLOR}" stroke-width="11"/>
    <path d="M500 888v-36m-16 16 16-16 16 16" fill="none" stroke="#6B6154" stroke-width="5" stroke-linecap="round"/>
    <g font-family="Roboto, Helvetica, Arial, sans-serif" font-size="29" text-anchor="middle" fill="#6B6154">
      <text x="125" y="485">Restrooms</text><text x="875" y="485">Coffee</text>
      <text x="500" y="713">Check-in</text><text x="500" y="830">Entrance</text>
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
