import {buildRoutePath} from '../../../domain/api/route';
import {systemRoutes} from '../../../domain/api/system';
import type {ServerConfig} from '../../config';
import type {EmailBlock} from '../../templates/emailBlocks';

/** An https link to `linkPath` in the app; mail clients do not follow the app's own URL scheme. */
export function buildOpenAppBlock(
  config: ServerConfig,
  linkPath: string,
  label = 'Open in Turnout',
): EmailBlock {
  return {
    type: 'button',
    label,
    url: config.publicUrl + buildRoutePath(systemRoutes.getOpenAppPage, {query: {path: linkPath}}),
  };
}
