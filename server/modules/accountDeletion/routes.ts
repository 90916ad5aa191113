import {accountDeletionRoutes} from '../../../domain/api/accountDeletion';
import {HttpError} from '../../http/errors';
import {handleRoute} from '../../http/handler';
import {renderDeletionForm, submitDeletionForm} from './deletionPage';
import {deleteAccount, findDeletionBlockingReason} from './service';

export const routes = [
  handleRoute(accountDeletionRoutes.checkAccountDeletion, async ({context, user}) => ({
    blockingReason: await findDeletionBlockingReason(context, user.id),
  })),

  handleRoute(accountDeletionRoutes.deleteAccount, ({context, user}) => deleteAccount(context, user)),

  handleRoute(accountDeletionRoutes.getAccountDeletionPage, ({response}) => {
    response.send(renderDeletionForm({email: ''}));
  }),

  handleRoute(accountDeletionRoutes.submitAccountDeletionPage, async ({context, body, response}) => {
    try {
      response.send(await submitDeletionForm(context, body));
    } catch (error) {
      if (!(error instanceof HttpError)) {
        throw error;
      }
      response.status(error.status).send(renderDeletionForm(body, error.message));
    }
  }),
];
