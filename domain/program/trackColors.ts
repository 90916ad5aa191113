import {categoryColors} from '../brand/colors';

export function getDefaultTrackColor(trackIndex: number): string {
  return categoryColors[trackIndex % categoryColors.length] ?? categoryColors[0];
}
