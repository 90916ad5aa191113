import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type {AbstractDetail, Decision} from '../../../domain/api/decisions';
import {isDecided} from '../../../domain/callForPapers';
import {cfpApi} from '../../api/callForPapers';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useAppNavigation, type ScreenProps} from '../../navigation/types';
import {AbstractReviews} from './AbstractReviews';
import {AbstractText} from './AbstractText';

const DECISION_OPTIONS = [
  {value: 'accepted', label: 'Accept'},
  {value: 'undecided', label: 'Undecided'},
  {value: 'rejected', label: 'Reject'},
] as const;

function DecisionCard({abstract}: {abstract: AbstractDetail}) {
  const navigation = useAppNavigation();
  const {id: abstractId, eventId, sessionId, decision} = abstract;
  const [saveDecisions] = cfpApi.useSaveDecisionsMutation();
  const action = useAsyncAction((value: Decision | 'undecided') =>
    saveDecisions({
      params: {id: eventId},
      body: {abstractIds: [abstractId], decision: value === 'undecided' ? null : value},
    }).unwrap(),
  );
  if (sessionId) {
    return (
      <Button
        variant="secondary"
        icon={CalendarCheck}
        label="Open its session"
        onPress={() => navigation.navigate('SessionEditor', {eventId, sessionId})}
      />
    );
  }
  return (
    <Card variant="outlined">
      <SegmentedControl
        options={DECISION_OPTIONS.filter(({value}) => value !== 'undecided' || !isDecided(abstract))}
        value={decision ?? 'undecided'}
        onChange={action.run}
      />
      <AppText variant="detail" color="textMuted">
        {decision === abstract.status
          ? 'The author has been told.'
          : 'The author is told only when you send the decisions.'}
      </AppText>
      {decision === 'accepted' && (
        <Button
          icon={CalendarPlus}
          label="Add to the program"
          onPress={() => navigation.navigate('SessionEditor', {eventId, abstractId})}
        />
      )}
    </Card>
  );
}

export function AbstractDecisionView({abstractId}: {abstractId: string}) {
  return (
    <QueryView query={cfpApi.useGetAbstractDetailQuery({params: {id: abstractId}})}>
      {abstract => (
        <>
          <AbstractText {...abstract}>
            <ListRow
              leading={<Avatar name={abstract.authorName} />}
              title={abstract.authorName}
              subtitle={abstract.authorEmail}
            />
            <DecisionCard abstract={abstract} />
          </AbstractText>
          <AbstractReviews abstract={abstract} />
        </>
      )}
    </QueryView>
  );
}

export function AbstractDecisionScreen({route}: ScreenProps<'AbstractDecision'>) {
  return (
    <Screen title="Abstract">
      <AbstractDecisionView {...route.params} />
    </Screen>
  );
}
