import type {SponsorListing} from '../../../domain/api/sponsors';
import {Avatar} from '../../components/Avatar';
import {RemoteImage} from '../../components/RemoteImage';

/** A logo is fitted, never cropped, because most are wider than tall. */
export function SponsorLogo({
  sponsor,
  width = 44,
  height = 44,
}: {
  sponsor: SponsorListing;
  width?: number;
  height?: number;
}) {
  return sponsor.logoUrl ? (
    <RemoteImage url={sponsor.logoUrl} fit="contain" style={{width, height}} />
  ) : (
    <Avatar name={sponsor.name} size={height} />
  );
}
