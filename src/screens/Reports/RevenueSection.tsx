import Banknote from 'lucide-react-native/icons/banknote';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {reportRoutes, type EventReport, type RevenueTotals} from '../../../domain/api/reports';
import {formatMoney, formatShortMoney} from '../../../domain/money';
import {
  buildPromoCodeChart,
  listRefundNotices,
  listRevenueBreakdowns,
} from '../../../domain/reports/revenueCharts';
import {formatCount} from '../../../domain/text';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Column} from '../../components/Layout';
import {ValueRow} from '../../components/ListRow';
import {StatTile} from '../../components/StatTile';
import {useShareDownload} from '../../hooks/useShareDownload';
import {CardGrid, ChartCard, ReportCard} from './charts/ChartCard';

export function RevenueSection({report}: {report: EventReport}) {
  const {
    revenue,
    event: {id, title, currency},
  } = report;
  const csvExport = useShareDownload(
    reportRoutes.exportTransactions,
    {params: {id}},
    `${title} transactions.csv`,
  );
  const describeTotals = ({paymentCount, grossCents, refundedCents}: RevenueTotals) =>
    `${formatCount(paymentCount, 'payment')} · ${refundedCents > 0 ? `${formatShortMoney(grossCents, currency)} less ${formatShortMoney(refundedCents, currency)} refunded` : 'no refunds'}`;
  return (
    <>
      <Card variant="accent">
        <Column gap="none">
          <AppText variant="label" color="textAccent">
            Net revenue
          </AppText>
          <AppText variant="display">{formatMoney(revenue.netCents, currency)}</AppText>
          <AppText variant="detail" color="textMuted">
            From {formatCount(revenue.paymentCount, 'payment')}, before processor fees
          </AppText>
        </Column>
      </Card>
      <CardGrid>
        <StatTile icon={Banknote} label="Gross" value={formatShortMoney(revenue.grossCents, currency)} />
        <StatTile icon={Undo2} label="Refunded" value={formatShortMoney(revenue.refundedCents, currency)} />
      </CardGrid>
      {listRefundNotices(report).map(notice => (
        <Banner key={notice} tone="warning" message={notice} />
      ))}
      <Button
        variant="secondary"
        icon={FileSpreadsheet}
        label="Export transactions (CSV)"
        isLoading={csvExport.isRunning}
        onPress={csvExport.run}
      />
      <CardGrid>
        {revenue.paymentCount > 0 &&
          listRevenueBreakdowns(report).map(breakdown => (
            <ReportCard key={breakdown.title} title={breakdown.title}>
              {breakdown.rows.map(row => (
                <Column key={row.label} accessible gap="none">
                  <ValueRow isEmphasized label={row.label} value={formatMoney(row.netCents, currency)} />
                  <AppText variant="detail" color="textMuted">
                    {describeTotals(row)}
                  </AppText>
                </Column>
              ))}
            </ReportCard>
          ))}
        <ChartCard chart={buildPromoCodeChart(report)} />
      </CardGrid>
    </>
  );
}
