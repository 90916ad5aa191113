import {handleJob} from '../../jobs/job';
import type {ServerModule} from '../../module';
import {sendSurveyInvitations, sendSurveyInvitationsJob} from './invitations';
import {selectUninvitedEventIds} from './queries';
import {routes} from './routes';

export const surveysModule: ServerModule = {
  routes,
  jobs: [handleJob(sendSurveyInvitationsJob, (context, {id}) => sendSurveyInvitations(context, id))],
  dueJobs: [{job: sendSurveyInvitationsJob, selectDueIds: selectUninvitedEventIds}],
};
