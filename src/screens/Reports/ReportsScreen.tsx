import {useIsFocused} from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Share2 from 'lucide-react-native/icons/share-2';
import {useState} from 'react';
import {reportRoutes, type EventReport} from '../../../domain/api/reports';
import {buildRoutePath} from '../../../domain/api/route';
import {buildCheckInChart, buildRegistrationChart} from '../../../domain/reports/attendanceCharts';
import {buildRevenueSourceChart} from '../../../domain/reports/revenueCharts';
import {formatDateTime} from '../../../domain/time';
import {useReport} from '../../api/reports';
import {Banner} from '../../components/Banner';
import {IconButton} from '../../components/Button';
import {Column} from '../../components/Layout';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {SubmitButton} from '../../components/SubmitButton';
import {useShareDownload} from '../../hooks/useShareDownload';
import {useAppNavigation, type ScreenProps} from '../../navigation/types';
import {AttendanceSection} from './AttendanceSection';
import {CardGrid, ChartCard} from './charts/ChartCard';
import {RevenueSection} from './RevenueSection';
import {SurveySection} from './SurveySection';

const POLLING_INTERVAL_MS = 10_000;

function OverviewSection({report}: {report: EventReport}) {
  return (
    <CardGrid>
      <ChartCard chart={buildCheckInChart(report)} />
      <ChartCard chart={buildRegistrationChart(report)} />
      <ChartCard chart={buildRevenueSourceChart(report)} />
    </CardGrid>
  );
}

const SECTIONS = {
  Overview: OverviewSection,
  People: AttendanceSection,
  Revenue: RevenueSection,
  Survey: SurveySection,
};
type SectionName = keyof typeof SECTIONS;
const SECTION_OPTIONS = (Object.keys(SECTIONS) as SectionName[]).map(name => ({value: name, label: name}));

function ReportContent({
  report,
  isStale,
  onRefresh,
}: {
  report: EventReport;
  isStale: boolean;
  onRefresh(): unknown;
}) {
  const {event, generatedAt} = report;
  const navigation = useAppNavigation();
  const [sectionName, setSectionName] = useState<SectionName>('Overview');
  const SelectedSection = SECTIONS[sectionName];
  const request = {params: {id: event.id}};
  const fileName = `${event.title} report.pdf`;
  const sharing = useShareDownload(reportRoutes.getReportPdf, request, fileName, 'inline');
  const openPreview = () =>
    navigation.navigate('PdfViewer', {
      title: 'Board report',
      path: buildRoutePath(reportRoutes.getReportPdf, request),
      fileName,
    });
  return (
    <Screen
      title="Reports"
      subtitle={event.title}
      width="wide"
      headerRight={<IconButton icon={FileText} label="Preview the board report" onPress={openPreview} />}
      footer={<SubmitButton action={sharing} icon={Share2} label="Share report" />}
      onRefresh={onRefresh}>
      <Column>
        <SegmentedControl options={SECTION_OPTIONS} value={sectionName} onChange={setSectionName} />
        {isStale && (
          <Banner
            tone="neutral"
            message={`These figures are from ${formatDateTime(generatedAt, event.timezone)}.`}
          />
        )}
        <SelectedSection report={report} />
      </Column>
    </Screen>
  );
}

export function ReportsScreen({route}: ScreenProps<'Reports'>) {
  const query = useReport(route.params.eventId, useIsFocused() ? POLLING_INTERVAL_MS : 0);
  return (
    <QueryView query={query} screenTitle="Reports">
      {report => <ReportContent report={report} isStale={Boolean(query.error)} onRefresh={query.refetch} />}
    </QueryView>
  );
}
