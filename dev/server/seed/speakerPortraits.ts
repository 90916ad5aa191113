import sharp from 'sharp';
import {getDefaultTrackColor} from '../../../domain/program/trackColors';

const SKIN_COLORS = ['#F1C6A7', '#B97A50', '#7C4A2D', '#E8B88E', '#CF9568'];
const HAIR_COLORS = ['#6B3E26', '#2B2523', '#1C1715', '#8F8A85'];

/** An illustrated head and shoulders that differs with `index`, as a PNG. */
export function drawSpeakerPortrait(index: number): Promise<Buffer> {
  const shirtColor = getDefaultTrackColor(index + 1);
  const skinColor = SKIN_COLORS[index % SKIN_COLORS.length];
  const hairColor = HAIR_COLORS[index % HAIR_COLORS.length];
  const hairHeight = index === 0 || index % 2 === 1 ? 54 : 32;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="192" height="192" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="#FFFFFF"/><rect width="100" height="100" fill="${shirtColor}" opacity=".16"/>
    <rect x="28" y="17" width="44" height="${hairHeight}" rx="20" fill="${hairColor}"/>
    <ellipse cx="50" cy="102" rx="36" ry="30" fill="${shirtColor}"/>
    <g fill="${skinColor}"><rect x="43" y="56" width="14" height="24" rx="7"/><ellipse cx="50" cy="45" rx="17" ry="20"/></g>
    <path d="M31 42q2-21 19-21t19 21q-16-2-24-11-5 8-14 11Z" fill="${hairColor}"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
