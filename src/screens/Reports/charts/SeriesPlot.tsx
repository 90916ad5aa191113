import ChartLine from 'lucide-react-native/icons/chart-line';
import List from 'lucide-react-native/icons/list';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {buildAreaPaths, buildColumnRects} from '../../../../domain/reports/chartPaths';
import type {SeriesChart} from '../../../../domain/reports/charts';
import {AppText} from '../../../components/AppText';
import {IconButton} from '../../../components/Button';
import {Column, Row} from '../../../components/Layout';
import {ValueRow} from '../../../components/ListRow';
import {colors} from '../../../constants/theme';

const PLOT_HEIGHT = 84;
const MARKER_RADIUS = 4;
const SVG_HEIGHT = PLOT_HEIGHT + MARKER_RADIUS + 1;

function SeriesShapes({chart: {kind, points}, width}: {chart: SeriesChart; width: number}) {
  if (kind === 'columns') {
    return buildColumnRects(points, width, PLOT_HEIGHT).map(rect => (
      <Rect key={rect.x} {...rect} fill={colors.primary} />
    ));
  }
  const {areaPath, linePath} = buildAreaPaths(points, width - MARKER_RADIUS, PLOT_HEIGHT);
  return (
    <>
      <Path d={areaPath} fill={colors.primary} opacity={0.18} />
      <Path d={linePath} fill="none" stroke={colors.primary} strokeWidth={2.5} strokeLinejoin="round" />
      <Circle cx={width - MARKER_RADIUS} cy={0} r={MARKER_RADIUS} fill={colors.primary} />
    </>
  );
}

function SeriesGraphic({chart}: {chart: SeriesChart}) {
  const [width, setWidth] = useState(0);
  const {title, axisLabels} = chart;
  return (
    <Column
      accessible
      role="img"
      aria-label={`${title} from ${axisLabels[0]} to ${axisLabels.at(-1)}`}
      gap="xxs">
      <View style={styles.plot} onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && (
          <Svg width={width} height={SVG_HEIGHT} style={StyleSheet.absoluteFill}>
            <G transform={`translate(0 ${MARKER_RADIUS})`}>
              <Path
                d={`M0 0H${width}M0 ${PLOT_HEIGHT / 2}H${width}M0 ${PLOT_HEIGHT}H${width}`}
                stroke={colors.border}
              />
              <SeriesShapes chart={chart} width={width} />
            </G>
          </Svg>
        )}
      </View>
      <Row wrap gap="xxs" justify={axisLabels.length > 1 ? 'space-between' : 'center'}>
        {axisLabels.map((label, index) => (
          <AppText key={index} variant="caption" color="textMuted">
            {label}
          </AppText>
        ))}
      </Row>
    </Column>
  );
}

export function SeriesPlot({chart}: {chart: SeriesChart}) {
  const [isTableShown, setIsTableShown] = useState(false);
  return (
    <Column gap="xxs">
      {isTableShown ? (
        chart.tableRows.map((row, index) => <ValueRow key={index} {...row} />)
      ) : (
        <SeriesGraphic chart={chart} />
      )}
      <Row gap="none" style={styles.captionRow}>
        <AppText variant="caption" color="textMuted" grow>
          {chart.caption}
        </AppText>
        <IconButton
          variant="text"
          icon={isTableShown ? ChartLine : List}
          label={`Show ${chart.title.toLowerCase()} as a ${isTableShown ? 'chart' : 'list'}`}
          onPress={() => setIsTableShown(!isTableShown)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: {height: SVG_HEIGHT},
  captionRow: {marginRight: -10, marginBottom: -12, marginTop: -4},
});
