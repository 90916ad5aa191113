import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import {useState} from 'react';
import type {ImportReport, SessionField} from '../../../domain/api/programImport';
import {formatCount, formatNumber, joinDetails} from '../../../domain/text';
import {formatDateTime} from '../../../domain/time';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card, Section} from '../../components/Card';
import {Row} from '../../components/Layout';
import {ListRow, type ListRowProps} from '../../components/ListRow';
import {StatTile} from '../../components/StatTile';

const COLLAPSED_LINE_COUNT = 5;
const EXPANSION_LINE_COUNT = 100;

function PreviewSection({
  title,
  totalCount,
  lines,
}: {
  title: string;
  totalCount?: number;
  lines: Pick<ListRowProps, 'title' | 'subtitle'>[];
}) {
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_LINE_COUNT);
  return lines.length === 0 ? null : (
    <Section title={totalCount ? `${title} (${formatNumber(totalCount)})` : title}>
      <Card>
        {lines.slice(0, visibleCount).map((line, index) => (
          <ListRow key={index} {...line} />
        ))}
        {lines.length > visibleCount && (
          <Button
            isCompact
            variant="text"
            label="Show more"
            onPress={() => setVisibleCount(visibleCount + EXPANSION_LINE_COUNT)}
          />
        )}
      </Card>
    </Section>
  );
}

export function ImportPreview({report, timezone}: {report: ImportReport; timezone: string}) {
  const {newCount, changedCount, unchangedCount, missingCount, notifiedUserCount, warnings} = report;
  const describeSession = ({
    title,
    startsAt,
    changedFields,
  }: ImportReport['newSessions'][number] & {changedFields?: SessionField[]}) => ({
    title,
    subtitle: joinDetails(
      formatDateTime(startsAt, timezone),
      changedFields && `new ${changedFields.join(', ')}`,
    ),
  });
  return (
    <>
      <Row wrap align="stretch">
        <StatTile label="New" icon={CalendarPlus} value={formatNumber(newCount)} />
        <StatTile label="Changed" icon={Pencil} value={formatNumber(changedCount)} />
      </Row>
      <AppText variant="detail" color="textMuted">
        {joinDetails(
          unchangedCount > 0 && formatCount(unchangedCount, 'unchanged session'),
          formatCount(report.roomCount, 'room'),
          formatCount(report.trackCount, 'track'),
          formatCount(report.speakerCount, 'speaker'),
        )}
      </AppText>
      {newCount + changedCount + missingCount === 0 && (
        <Banner tone="success" message="Your program already matches this file." />
      )}
      {notifiedUserCount > 0 && (
        <Banner
          icon={BellRing}
          message={`${formatCount(notifiedUserCount, 'person', 'people')} will be told of changes to sessions they starred.`}
        />
      )}
      <PreviewSection title="Warnings" lines={warnings.map(title => ({title}))} />
      <PreviewSection
        title="New sessions"
        totalCount={newCount}
        lines={report.newSessions.map(describeSession)}
      />
      <PreviewSection
        title="Changed sessions"
        totalCount={changedCount}
        lines={report.changedSessions.map(describeSession)}
      />
      <PreviewSection
        title="Not in the file"
        totalCount={missingCount}
        lines={report.missingSessions.map(describeSession)}
      />
    </>
  );
}
