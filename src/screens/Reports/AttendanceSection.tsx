import CheckCheck from 'lucide-react-native/icons/check-check';
import Ticket from 'lucide-react-native/icons/ticket';
import type {EventReport} from '../../../domain/api/reports';
import {
  buildArrivalChart,
  buildChoiceFieldCharts,
  buildOrderStatusChart,
  buildSessionChart,
  buildTierChart,
} from '../../../domain/reports/attendanceCharts';
import {StatTile} from '../../components/StatTile';
import {CardGrid, ChartCard} from './charts/ChartCard';
import {formatNumber} from '../../../domain/text';

export function AttendanceSection({report}: {report: EventReport}) {
  const charts = [
    buildArrivalChart(report),
    buildTierChart(report),
    buildOrderStatusChart(report),
    ...buildChoiceFieldCharts(report),
    buildSessionChart(report),
  ];
  return (
    <>
      <CardGrid>
        <StatTile icon={Ticket} label="Registered" value={formatNumber(report.ticketCount)} />
        <StatTile icon={CheckCheck} label="Checked in" value={formatNumber(report.checkedInCount)} />
      </CardGrid>
      <CardGrid>
        {charts.map((chart, index) => (
          <ChartCard key={index} chart={chart} />
        ))}
      </CardGrid>
    </>
  );
}
