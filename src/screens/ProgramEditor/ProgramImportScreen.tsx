import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import {useState} from 'react';
import type {EventSummary} from '../../../domain/api/events';
import {
  MAX_IMPORT_BYTES,
  programImportRoutes,
  type ImportOptions,
  type ImportReport,
} from '../../../domain/api/programImport';
import {MEGABYTE} from '../../../domain/limits';
import {formatCount} from '../../../domain/text';
import {baseApi} from '../../api/baseApi';
import {useEvent} from '../../api/events';
import {uploadFile} from '../../api/fileTransfers';
import {ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {SwitchField} from '../../components/form/ChoiceFields';
import {ListRow} from '../../components/ListRow';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/StateViews';
import {SubmitButton} from '../../components/SubmitButton';
import {showToast} from '../../components/toast';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useShareDownload} from '../../hooks/useShareDownload';
import {useAppNavigation, type ScreenProps} from '../../navigation/types';
import {useServices} from '../../services/context';
import type {PickedFile} from '../../services/files';
import {useAppDispatch} from '../../store/hooks';
import {ImportPreview} from './ImportPreview';

const SCREEN_TITLE = 'Import program';

interface DryRun {
  file: PickedFile;
  cancelMissing: boolean;
  report: ImportReport;
}

function ProgramImport({event}: {event: EventSummary}) {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const {files} = useServices();
  const params = {id: event.id};
  const [dryRun, setDryRun] = useState<DryRun>();
  const sendFile = (file: PickedFile, query: ImportOptions) =>
    dispatch(uploadFile(programImportRoutes.importProgram, {params, query}, file));

  const preview = useAsyncAction(
    async (file: PickedFile, cancelMissing: boolean) =>
      setDryRun({file, cancelMissing, report: await sendFile(file, {dryRun: true, cancelMissing})}),
    'inline',
  );
  const selection = useAsyncAction(async () => {
    const file = await files.pickDocument('any');
    if (file) {
      setDryRun(undefined);
      await preview.run(file, false);
    }
  });
  const application = useAsyncAction(async () => {
    if (dryRun) {
      await sendFile(dryRun.file, {dryRun: false, cancelMissing: dryRun.cancelMissing}).finally(() =>
        dispatch(baseApi.util.invalidateTags(['Program', 'Event'])),
      );
      navigation.goBack();
      showToast('Program imported');
    }
  }, 'inline');
  const templateDownload = useShareDownload(
    programImportRoutes.getImportTemplate,
    {params},
    'Program template.csv',
  );

  if (!dryRun) {
    return (
      <Screen
        title={SCREEN_TITLE}
        footer={
          <>
            <ErrorBanner error={preview.error} />
            <Button
              icon={FileUp}
              label="Choose a file"
              isLoading={preview.isRunning}
              onPress={selection.run}
            />
          </>
        }>
        <EmptyState
          icon={FileSpreadsheet}
          title="Bring in your sessions"
          message={`Use a CSV spreadsheet, a calendar file (.ics), or a pretalx or frab schedule, up to ${MAX_IMPORT_BYTES / MEGABYTE} MB. You see what would change before anything does.`}
          action={{
            label: 'Get the CSV template',
            variant: 'secondary',
            icon: Download,
            isLoading: templateDownload.isRunning,
            onPress: templateDownload.run,
          }}
        />
      </Screen>
    );
  }
  const {file, report, cancelMissing} = dryRun;
  return (
    <Screen
      title={SCREEN_TITLE}
      subtitle="Preview · not applied yet"
      footer={
        <>
          <ErrorBanner error={preview.error} />
          <SubmitButton action={application} label="Apply import" disabled={preview.isRunning} />
        </>
      }>
      <ListRow
        icon={FileSpreadsheet}
        title={file.name}
        subtitle={formatCount(report.sessionCount, 'session')}
        trailing={<Button isCompact variant="secondary" label="Change" onPress={selection.run} />}
      />
      <ImportPreview report={report} timezone={event.timezone} />
      {report.missingCount > 0 && (
        <SwitchField
          label={`Cancel the ${formatCount(report.missingCount, 'session')} not in the file`}
          hint="Otherwise they stay as they are."
          value={cancelMissing}
          onChange={value => preview.run(file, value)}
        />
      )}
    </Screen>
  );
}

export function ProgramImportScreen({route}: ScreenProps<'ProgramImport'>) {
  return (
    <QueryView query={useEvent(route.params.eventId)} screenTitle={SCREEN_TITLE}>
      {event => <ProgramImport event={event} />}
    </QueryView>
  );
}
