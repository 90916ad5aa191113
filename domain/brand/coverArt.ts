import type {EventKind} from '../api/events';
import {colors} from './colors';
import {LOGO_HEART_PATH} from './logo';

interface CoverPalette {
  gradientStart: string;
  gradientEnd: string;
  accent: string;
  /** The background of text that is set below the art. */
  shade: string;
}

export const COVER_PALETTES: Record<EventKind, CoverPalette> = {
  conference: {gradientStart: '#0F3F5F', gradientEnd: '#1F8585', accent: '#FFC078', shade: '#06191E'},
  gala: {gradientStart: '#2E1B4E', gradientEnd: '#8A2D6B', accent: '#FFE3B3', shade: '#1A0A1B'},
  meeting: {gradientStart: '#17463A', gradientEnd: '#4C9160', accent: '#F6E7B4', shade: '#0C1C15'},
  webinar: {gradientStart: '#1B2666', gradientEnd: '#3F6BD1', accent: '#BFE0FF', shade: '#0B132B'},
  fundraiser: {gradientStart: '#962B2B', gradientEnd: '#F08A4B', accent: '#FFE6CF', shade: '#2E140D'},
};

function drawLandscape(accent: string): string {
  const hills = [112, 140, 168].map(
    y =>
      `<path d="M0 ${y}C70 ${y - 26} 120 ${y + 20} 200 ${y}S320 ${y - 34} 400 ${y - 12}V220H0z" fill="${colors.black}" opacity=".16"/>`,
  );
  return `<circle cx="316" cy="70" r="35" fill="${accent}"/>${hills.join('')}`;
}

function drawStringLights(accent: string): string {
  const drawRow = (top: number) => {
    const bulbs = Array.from({length: 11}, (_, index) => {
      const fraction = (index + 0.5) / 11;
      const position = `cx="${400 * fraction}" cy="${top + 200 * fraction * (1 - fraction)}" fill="${accent}"`;
      return `<circle ${position} r="10" opacity=".18"/><circle ${position} r="3.5"/>`;
    });
    return `<path d="M0 ${top}Q200 ${top + 100} 400 ${top}" fill="none" stroke="${accent}" opacity=".45"/>${bulbs.join('')}`;
  };
  return drawRow(6) + drawRow(38);
}

function drawSpeechBubbles(accent: string): string {
  const dots = [298, 320, 342].map(
    x => `<circle cx="${x}" cy="92" r="5" fill="${colors.black}" opacity=".35"/>`,
  );
  return `<circle cx="60" cy="230" r="150" fill="${colors.black}" opacity=".1"/>
    <g transform="translate(68 -6) scale(.8)">
    <path d="M222 34h76a20 20 0 0 1 20 20v22a20 20 0 0 1-20 20h-56l-20 16V96a20 20 0 0 1-20-20V54a20 20 0 0 1 20-20z" fill="${accent}" opacity=".28"/>
    <path d="M288 64h64a18 18 0 0 1 18 18v20a18 18 0 0 1-18 18v15l-19-15h-45a18 18 0 0 1-18-18V82a18 18 0 0 1 18-18z" fill="${accent}"/>${dots.join('')}</g>`;
}

function drawSignalRings(accent: string): string {
  const rings = [52, 82, 118, 160, 210].map(
    (radius, index) =>
      `<circle cx="312" cy="75" r="${radius}" fill="none" stroke="${accent}" stroke-width="2" opacity="${0.4 - index * 0.07}"/>`,
  );
  return `${rings.join('')}<circle cx="312" cy="75" r="27" fill="${accent}"/><path d="M304 62l22 13-22 13z" fill="${colors.black}" opacity=".55"/>`;
}

function drawHearts(accent: string): string {
  const hearts = [
    {x: 316, y: 72, scale: 4.2, opacity: 1},
    {x: 238, y: 58, scale: 2.2, opacity: 0.45},
    {x: 378, y: 92, scale: 1.8, opacity: 0.3},
    {x: 180, y: 88, scale: 1.4, opacity: 0.28},
    {x: 378, y: 36, scale: 1.2, opacity: 0.5},
  ];
  return hearts
    .map(
      ({x, y, scale, opacity}) =>
        `<path d="${LOGO_HEART_PATH}" transform="translate(${x - 36 * scale} ${y - 36 * scale}) scale(${scale})" fill="${accent}" opacity="${opacity}"/>`,
    )
    .join('');
}

/** Bright shapes end above y = 105, where the title of the shortest cover begins. */
const MOTIF_RENDERERS: Record<EventKind, (accent: string) => string> = {
  conference: drawLandscape,
  gala: drawStringLights,
  meeting: drawSpeechBubbles,
  webinar: drawSignalRings,
  fundraiser: drawHearts,
};

/** Vector art, 400 × 220, for an event without a cover photo. `gradientId` must be unique in its document. */
export function buildCoverArtSvg(kind: EventKind, gradientId = 'cover'): string {
  const {gradientStart, gradientEnd, accent} = COVER_PALETTES[kind];
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 220" preserveAspectRatio="xMidYMid slice">
    <defs><linearGradient id="${gradientId}" x1="0" y1="0" x2="1" y2="1">
      <stop offset="0" stop-color="${gradientStart}"/><stop offset="1" stop-color="${gradientEnd}"/>
    </linearGradient></defs>
    <rect width="400" height="220" fill="url(#${gradientId})"/>${MOTIF_RENDERERS[kind](accent)}
  </svg>`;
}
