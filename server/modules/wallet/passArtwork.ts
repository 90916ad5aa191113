import {LRUCache} from 'lru-cache';
import sharp, {type Sharp} from 'sharp';
import type {EventKind} from '../../../domain/api/events';
import {colors} from '../../../domain/brand/colors';
import {buildCoverArtSvg, COVER_PALETTES} from '../../../domain/brand/coverArt';
import {buildLogoSvg} from '../../../domain/brand/logo';
import type {PassFiles} from '../../adapters/wallet/signingWorker';
import type {AppContext} from '../../context';
import {readFileContent} from '../files/service';
import {derivePassColors, parseHexColor, type PassColors} from './passColors';
import type {PassSource} from './passQueries';

/** Sizes in points. */
const ICON_SIZE = 38;
const THUMBNAIL_SIZE = 90;
const LOGO_HEIGHT = 32;
const MAX_LOGO_WIDTH = 80;
const LOGO_PADDING = 3;
const CORNER_RADIUS = 9;

const SCALES = [1, 2, 3];
const MAX_SCALE = 3;

type ArtworkSource = Pick<PassSource, 'kind' | 'coverFileId' | 'logoFileId'>;

interface PassArtwork {
  /** Identifies the inputs of `images`. */
  key: string;
  images: PassFiles;
  colors: PassColors;
}

/** Runs `pipeline` once, so that each later resize starts from its small result. */
async function rasterizeImage(pipeline: Sharp): Promise<Sharp> {
  const {data, info} = await pipeline.toColourspace('srgb').raw().toBuffer({resolveWithObject: true});
  return sharp(data, {raw: {width: info.width, height: info.height, channels: info.channels}});
}

/** `image` has the size of the largest scale. */
async function renderScales(name: string, image: Sharp, cornerRadius: number): Promise<PassFiles> {
  const size = await image.metadata();
  const entries = SCALES.map(async scale => {
    const [width, height] = [size.width, size.height].map(length => Math.ceil((length * scale) / MAX_SCALE));
    const mask = `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${cornerRadius * scale}"/></svg>`;
    const content = await image
      .clone()
      .resize(width, height)
      .composite([{input: Buffer.from(mask), blend: 'dest-in'}])
      // Signing hashes every byte in JavaScript, and a palette stores one byte per pixel instead of four.
      .png({palette: true, effort: 1})
      .toBuffer();
    return [scale === 1 ? `${name}.png` : `${name}@${scale}x.png`, content] as const;
  });
  return Object.fromEntries(await Promise.all(entries));
}

function drawAppLogo(size: number): Promise<Sharp> {
  return rasterizeImage(sharp(Buffer.from(buildLogoSvg(0))).resize(size * MAX_SCALE));
}

/** The white tile keeps a dark logo visible on the pass's dark background. */
async function drawOrganizationLogo(context: AppContext, fileId: string): Promise<Sharp> {
  const [width, height] = [MAX_LOGO_WIDTH, LOGO_HEIGHT].map(
    length => (length - 2 * LOGO_PADDING) * MAX_SCALE,
  );
  const padding = LOGO_PADDING * MAX_SCALE;
  return rasterizeImage(
    sharp(await readFileContent(context, fileId))
      .resize(width, height, {fit: 'inside'})
      .flatten({background: colors.white})
      .extend({top: padding, bottom: padding, left: padding, right: padding, background: colors.white}),
  );
}

async function drawCover(context: AppContext, kind: EventKind, fileId: string | null) {
  const content = fileId ? await readFileContent(context, fileId) : Buffer.from(buildCoverArtSvg(kind));
  const size = THUMBNAIL_SIZE * MAX_SCALE;
  // The generated art has its motif on the right.
  const image = await rasterizeImage(
    sharp(content)
      .resize(size, size, {position: fileId ? 'centre' : 'right'})
      .flatten({background: colors.white}),
  );
  const {gradientStart, accent} = COVER_PALETTES[kind];
  const passColors = fileId
    ? derivePassColors((await image.stats()).dominant)
    : derivePassColors(parseHexColor(gradientStart), parseHexColor(accent));
  return {passColors, images: await renderScales('thumbnail', image, CORNER_RADIUS)};
}

async function renderArtwork(
  context: AppContext,
  key: string,
  {kind, coverFileId, logoFileId}: ArtworkSource,
): Promise<PassArtwork> {
  const logo = logoFileId ? drawOrganizationLogo(context, logoFileId) : drawAppLogo(LOGO_HEIGHT);
  const [cover, logoImages, iconImages] = await Promise.all([
    drawCover(context, kind, coverFileId),
    logo.then(image => renderScales('logo', image, CORNER_RADIUS)),
    drawAppLogo(ICON_SIZE).then(image => renderScales('icon', image, 0)),
  ]);
  return {key, colors: cover.passColors, images: {...iconImages, ...logoImages, ...cover.images}};
}

const artworkCache = new LRUCache<string, PassArtwork, () => Promise<PassArtwork>>({
  max: 50,
  ignoreFetchAbort: true,
  fetchMethod: (_key, _staleValue, {context: loadValue}) => loadValue(),
});

/** Stored files are immutable, so their IDs identify the artwork. */
export function loadPassArtwork(context: AppContext, source: ArtworkSource): Promise<PassArtwork> {
  const key = `${source.coverFileId ?? source.kind}/${source.logoFileId}`;
  return artworkCache.forceFetch(key, {context: () => renderArtwork(context, key, source)});
}
