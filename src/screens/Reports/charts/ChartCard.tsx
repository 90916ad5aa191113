import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {hasChartData, type ReportChart} from '../../../../domain/reports/charts';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/Layout';
import {BarPlot} from './BarPlot';
import {RingPlot} from './RingPlot';
import {SeriesPlot} from './SeriesPlot';

/** Lays out cards and tiles in as many columns as fit. */
export function CardGrid({children}: {children: ReactNode}) {
  return (
    <Row wrap align="stretch">
      {children}
    </Row>
  );
}

export function ReportCard({
  title,
  headline,
  caption,
  children,
}: Pick<ReportChart, 'title' | 'headline' | 'caption'> & {children?: ReactNode}) {
  return (
    <Card style={styles.card}>
      <Row align="baseline">
        <AppText role="heading" variant="heading" grow>
          {title}
        </AppText>
        {headline ? <AppText variant="bodyBold">{headline}</AppText> : null}
      </Row>
      {children}
      {caption ? (
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      ) : null}
    </Card>
  );
}

/** A chart without data shows only its caption, or nothing when it has none. */
export function ChartCard({chart}: {chart: ReportChart}) {
  if (!hasChartData(chart)) {
    return chart.caption ? <ReportCard {...chart} /> : null;
  }
  if (chart.kind === 'ring') {
    return (
      <Card style={styles.card}>
        <RingPlot chart={chart} />
      </Card>
    );
  }
  return chart.kind === 'bars' ? (
    <ReportCard {...chart}>
      <BarPlot chart={chart} />
    </ReportCard>
  ) : (
    <ReportCard title={chart.title} headline={chart.headline}>
      <SeriesPlot chart={chart} />
    </ReportCard>
  );
}

const styles = StyleSheet.create({card: {flexGrow: 1, flexShrink: 1, flexBasis: 340}});
