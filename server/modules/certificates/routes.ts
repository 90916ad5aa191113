import {certificateRoutes} from '../../../domain/api/certificates';
import {normalizeCode} from '../../../domain/codes';
import {areSecretsEqual} from '../../crypto';
import {sendDownload} from '../../http/download';
import {NotFoundError, requireFound} from '../../http/errors';
import {handleRoute} from '../../http/handler';
import {signJoinLink} from '../events/joinLinks';
import {recordOnlineAttendance} from './onlineAttendance';
import {findValidCertificate} from './queries';
import {issueCertificate} from './service';
import {renderVerificationPage} from './verificationPage';

export const routes = [
  handleRoute(certificateRoutes.getCertificate, async ({context, grant, params, user, response}) => {
    const content = await issueCertificate(context, requireFound(grant.eventId), params.id, user.id);
    sendDownload(response, 'Certificate of attendance.pdf', content);
  }),

  handleRoute(certificateRoutes.getCertificatePage, async ({context, params, response}) => {
    const certificate = await findValidCertificate(context.db, normalizeCode(params.code));
    response.status(certificate ? 200 : 404).send(renderVerificationPage(certificate));
  }),

  handleRoute(certificateRoutes.recordOnlineAttendance, async ({context, params, user}) => {
    const {isCheckedIn} = await recordOnlineAttendance(context, params.id, user.id);
    return {isCheckedIn};
  }),

  handleRoute(certificateRoutes.followJoinLink, async ({context, params, query, response}) => {
    if (!areSecretsEqual(query.signature, signJoinLink(context.config, params.id, query.userId))) {
      throw new NotFoundError();
    }
    response.redirect((await recordOnlineAttendance(context, params.id, query.userId)).joinUrl);
  }),
];
