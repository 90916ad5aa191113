import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import sharp, {type Sharp} from 'sharp';
import {buildLogoSvg, LOGO_HEART_PATH, LOGO_TICKET_PATH} from '../../domain/brand/logo';
import {exitWithError} from '../../server/process';

const IOS_DIRECTORY = 'ios/Turnout/Images.xcassets';
const ANDROID_DIRECTORY = 'android/app/src/main/res';

const SILHOUETTE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="12 12 48 48">
  <path d="${LOGO_TICKET_PATH}${LOGO_HEART_PATH}" fill="white" fill-rule="evenodd"/></svg>`;

function rasterizeSvg(svg: string, pixelSize: number): Sharp {
  return sharp(Buffer.from(svg), {density: 1200}).resize(pixelSize).png();
}

const IMAGES: Record<string, Sharp> = {
  // The App Store refuses an icon that has an alpha channel.
  [`${IOS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`]: rasterizeSvg(buildLogoSvg(0), 1024).removeAlpha(),
  [`${IOS_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@2x.png`]: rasterizeSvg(buildLogoSvg(), 192),
  [`${IOS_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@3x.png`]: rasterizeSvg(buildLogoSvg(), 288),
  [`${ANDROID_DIRECTORY}/mipmap-xxxhdpi/ic_launcher.png`]: rasterizeSvg(buildLogoSvg(), 192),
  [`${ANDROID_DIRECTORY}/drawable-xxxhdpi/launcher_foreground.png`]: rasterizeSvg(buildLogoSvg(0), 432),
  [`${ANDROID_DIRECTORY}/drawable-xxxhdpi/launch_logo.png`]: rasterizeSvg(buildLogoSvg(), 384),
  [`${ANDROID_DIRECTORY}/drawable-xxxhdpi/ic_notification.png`]: rasterizeSvg(SILHOUETTE_SVG, 96),
};

async function writeIcons(): Promise<void> {
  for (const [filePath, image] of Object.entries(IMAGES)) {
    await mkdir(path.dirname(filePath), {recursive: true});
    await image.toFile(filePath);
  }
}

writeIcons().catch(exitWithError);
