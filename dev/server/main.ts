import express from 'express';
import {installJobRejectionHandler} from '../../server/jobs/rejectionHandler';
import {runProcess} from '../../server/process';
import {PREVIEW_BASE_PATH} from '../shared/previewSettings';
import {readDevSettings} from './settings';
import {startDevServer} from './startDevServer';

runProcess(async () => {
  const {previewDirectory, ...settings} = readDevSettings();
  installJobRejectionHandler(settings.logger);
  const server = await startDevServer({
    ...settings,
    createPreview: previewDirectory
      ? async () => ({
          handler: express.Router().use(PREVIEW_BASE_PATH, express.static(previewDirectory, {maxAge: '1h'})),
        })
      : undefined,
  });
  console.log(`Turnout's server is running at ${server.url}`);
  process.send?.(server.url);
  return server;
});
