import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState} from 'react';
import type {Sponsor} from '../../../domain/api/sponsors';
import {sponsorApi} from '../../api/sponsors';
import {Button} from '../../components/Button';
import {Row} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {ReasonSheet} from '../../components/ReasonSheet';
import {showToast} from '../../components/toast';
import {useAsyncAction} from '../../hooks/useAsyncAction';

export function ProfileReviewActions({sponsor: {id, version, reviewStatus}}: {sponsor: Sponsor}) {
  const [isDeclining, setIsDeclining] = useState(false);
  const [reviewProfile] = sponsorApi.useReviewSponsorProfileMutation();
  const submitReview = (isAccepted: boolean, reason?: string) =>
    reviewProfile({params: {id}, body: {isAccepted, version, reason}}).unwrap();
  const acceptance = useAsyncAction(async () => {
    await submitReview(true);
    showToast('Now on the event page');
  });
  const isAccepted = reviewStatus === 'accepted';
  return (
    <>
      {isAccepted ? (
        <ListRow icon={EyeOff} title="Hide from the event page" onPress={() => setIsDeclining(true)} />
      ) : (
        <Row align="stretch">
          {reviewStatus === 'pending' && (
            <Button grow variant="secondary" label="Decline" onPress={() => setIsDeclining(true)} />
          )}
          <Button grow label="Accept" isLoading={acceptance.isRunning} onPress={acceptance.run} />
        </Row>
      )}
      {isDeclining && (
        <ReasonSheet
          isDestructive
          title={isAccepted ? 'Hide this profile?' : 'Decline this profile?'}
          message="We’ll ask the sponsor’s reps to change it. They keep their package."
          confirmLabel={isAccepted ? 'Hide profile' : 'Decline profile'}
          onConfirm={reason => submitReview(false, reason)}
          onClose={() => setIsDeclining(false)}
        />
      )}
    </>
  );
}
