import {cfpApi} from '../../api/callForPapers';
import {useProgram} from '../../api/program';
import {QueryView} from '../../components/QueryView';
import type {ScreenProps} from '../../navigation/types';
import {SessionForm} from './SessionForm';

const SCREEN_TITLE = 'Session';

export function SessionEditorScreen({route: {params}}: ScreenProps<'SessionEditor'>) {
  const {eventId, abstractId = ''} = params;
  const abstractQuery = cfpApi.useGetAbstractDetailQuery({params: {id: abstractId}}, {skip: !abstractId});
  return (
    <QueryView query={useProgram(eventId)} screenTitle={SCREEN_TITLE}>
      {program =>
        abstractId ? (
          <QueryView query={abstractQuery} screenTitle={SCREEN_TITLE}>
            {abstract => <SessionForm program={program} params={params} abstract={abstract} />}
          </QueryView>
        ) : (
          // The stored program can predate the session; the key then reloads the form when it arrives.
          <SessionForm
            key={program.sessionsById.get(params.sessionId ?? '')?.id}
            program={program}
            params={params}
          />
        )
      }
    </QueryView>
  );
}
