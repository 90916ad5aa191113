import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import {useState} from 'react';
import {formatCount} from '../../../domain/text';
import {cfpApi} from '../../api/callForPapers';
import {useEvent} from '../../api/events';
import {ActionBanner} from '../../components/Banner';
import {OptionSheet} from '../../components/form/SelectField';
import {useAppNavigation, type ScreenParams} from '../../navigation/types';

/** Offers the accepted abstracts that have no session, for scheduling on `dayKey`. */
export function UnscheduledAbstracts({eventId, dayKey}: ScreenParams['ProgramEditor']) {
  const navigation = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasCfp = useEvent(eventId).data?.features.includes('cfp');
  const {currentData} = cfpApi.useGetRankingQuery({params: {id: eventId}}, {skip: !hasCfp});
  const abstracts =
    currentData?.items.filter(({decision, sessionId}) => decision === 'accepted' && !sessionId) ?? [];
  return abstracts.length === 0 ? null : (
    <>
      <ActionBanner
        icon={CalendarPlus}
        message={`${formatCount(abstracts.length, 'talk')} to schedule`}
        actionLabel="Choose"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title="Accepted talks"
          options={abstracts.map(({id, title, authorName}) => ({
            value: id,
            label: title,
            description: authorName,
          }))}
          value={null}
          onChange={abstractId => navigation.navigate('SessionEditor', {eventId, dayKey, abstractId})}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
