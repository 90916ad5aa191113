import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {findMaxValue} from '../../../../domain/reports/chartPaths';
import type {BarChart} from '../../../../domain/reports/charts';
import {AppText} from '../../../components/AppText';
import {Column, Row} from '../../../components/Layout';
import {ProgressBar} from '../../../components/ProgressBar';

const CHARACTER_WIDTH = 8;
const MAX_INLINE_TEXT_WIDTH = 170;

/** Each bar lies between its label and value when all are short, and below them otherwise. */
export function BarPlot({chart: {rows}}: {chart: BarChart}) {
  const {fontScale} = useWindowDimensions();
  const estimateWidth = (texts: string[]) =>
    Math.max(...texts.map(text => text.length)) * CHARACTER_WIDTH * fontScale + 4;
  const labelWidth = estimateWidth(rows.map(row => row.label));
  const valueWidth = estimateWidth(rows.map(row => row.valueText));
  const isInline = labelWidth + valueWidth <= MAX_INLINE_TEXT_WIDTH;
  const maxValue = findMaxValue(rows);
  return (
    <Column gap={isInline ? 'xs' : 'sm'}>
      {rows.map(({label, value, valueText, color}, index) => {
        const bar = (
          <View aria-hidden style={isInline && styles.inlineBar}>
            <ProgressBar label={label} fraction={value / maxValue} fillColor={color} />
          </View>
        );
        return (
          <Column key={index} accessible gap="xxs">
            <Row gap="xs">
              <AppText
                variant="detail"
                color="textMuted"
                grow={!isInline}
                style={isInline && {minWidth: labelWidth}}>
                {label}
              </AppText>
              {isInline && bar}
              <AppText variant="label" align="right" style={isInline && {minWidth: valueWidth}}>
                {valueText}
              </AppText>
            </Row>
            {!isInline && bar}
          </Column>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({inlineBar: {flex: 1}});
