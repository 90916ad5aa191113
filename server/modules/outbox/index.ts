import type {ServerModule} from '../../module';
import {emailOutbox} from './service';
import {smsOutbox} from './sms';

export const outboxModule: ServerModule = {
  jobs: [emailOutbox.jobHandler, smsOutbox.jobHandler],
  dueJobs: [emailOutbox.dueJobSource, smsOutbox.dueJobSource],
};
