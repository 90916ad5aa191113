import {handleJob} from '../../jobs/job';
import type {ServerModule} from '../../module';
import {claimSpeakerInvitation, remindSpeakerJob, sendSpeakerReminder} from './invitations';
import {routes} from './routes';

export const speakerPortalModule: ServerModule = {
  routes,
  jobs: [handleJob(remindSpeakerJob, (context, {id}) => sendSpeakerReminder(context, id))],
  claimHandlers: {speaker: claimSpeakerInvitation},
};
