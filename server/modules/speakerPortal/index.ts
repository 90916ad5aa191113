import {handleJob} from '../../jobs/job';
import type {ServerModule} from '../../module';
import {deleteFileIfUnused} from '../files/service';
import {claimSpeakerInvitation, remindSpeakerJob, sendSpeakerReminder} from './invitations';
import {routes} from './routes';
import {deleteSlidesFileJob} from './slides';

export const speakerPortalModule: ServerModule = {
  routes,
  jobs: [
    handleJob(remindSpeakerJob, (context, {id}) => sendSpeakerReminder(context, id)),
    handleJob(deleteSlidesFileJob, (context, {id}) => deleteFileIfUnused(context, id)),
  ],
  claimHandlers: {speaker: claimSpeakerInvitation},
};
