import Presentation from 'lucide-react-native/icons/presentation';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import {MAX_SLIDES_BYTES, type SpeakerPortal, type SpeakerSession} from '../../../domain/api/speakerPortal';
import {MEGABYTE} from '../../../domain/limits';
import {joinDetails} from '../../../domain/text';
import {formatDateTime} from '../../../domain/time';
import {getErrorMessage} from '../../api/apiError';
import {speakerPortalApi} from '../../api/speakerPortal';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button, IconButton} from '../../components/Button';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {requestConfirmation} from '../../components/confirmation';
import {Column, Row} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {ProgressBar} from '../../components/ProgressBar';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useAppNavigation} from '../../navigation/types';
import {useSlidesUpload} from './useSlidesUpload';

interface SpeakerSessionProps {
  speaker: SpeakerPortal;
  session: SpeakerSession;
}

function SlidesControls({
  speaker,
  session: {id: sessionId, title, slidesUrl, slidesByteCount},
}: SpeakerSessionProps) {
  const navigation = useAppNavigation();
  const params = {id: speaker.id, sessionId};
  const {progress, error, startUpload, cancelUpload} = useSlidesUpload(params);
  const [deleteSlides] = speakerPortalApi.useDeleteSlidesMutation();
  const removal = useAsyncAction(
    async () =>
      (await requestConfirmation({
        title: 'Remove the slides?',
        message: `Attendees of “${title}” won’t be able to open them.`,
        confirmLabel: 'Remove',
        isDestructive: true,
      })) && deleteSlides({params}).unwrap(),
  );

  if (progress !== null) {
    return (
      <Row>
        <Column gap="xs" grow>
          <AppText variant="label">Uploading… {Math.round(progress * 100)}%</AppText>
          <ProgressBar label="Uploading slides" fraction={progress} />
        </Column>
        <Button isCompact variant="secondary" label="Cancel" onPress={cancelUpload} />
      </Row>
    );
  }
  return (
    <>
      {error ? (
        <Banner
          tone="danger"
          message={getErrorMessage(error) + (slidesUrl ? ' The earlier slides are still in place.' : '')}
        />
      ) : null}
      {slidesUrl ? (
        <>
          <ListRow
            icon={Presentation}
            tone="success"
            title="View slides"
            subtitle={`PDF · ${Math.max(0.1, (slidesByteCount ?? 0) / MEGABYTE).toFixed(1)} MB`}
            onPress={() =>
              navigation.navigate('PdfViewer', {title: 'Slides', path: slidesUrl, fileName: `${title}.pdf`})
            }
          />
          <Row>
            <Button
              grow
              isCompact
              variant="secondary"
              icon={Upload}
              label="Replace slides"
              onPress={startUpload}
            />
            <IconButton icon={Trash} label="Remove slides" onPress={removal.run} />
          </Row>
        </>
      ) : (
        <>
          <Button icon={Upload} label="Upload slides" onPress={startUpload} />
          <AppText variant="detail" color="textMuted" align="center">
            PDF, up to {MAX_SLIDES_BYTES / MEGABYTE} MB. Shown in the program.
          </AppText>
        </>
      )}
    </>
  );
}

export function SpeakerSessionCard({speaker, session}: SpeakerSessionProps) {
  return (
    <Card variant="outlined">
      <Column gap="xxs">
        <AppText variant="bodyBold">{session.title}</AppText>
        <AppText variant="detail" color="textMuted">
          {joinDetails(formatDateTime(session.startsAt, speaker.event.timezone), session.roomName)}
        </AppText>
      </Column>
      {session.isCancelled ? (
        <Row>
          <Chip tone="danger" label="Cancelled" />
        </Row>
      ) : (
        <SlidesControls speaker={speaker} session={session} />
      )}
    </Card>
  );
}
