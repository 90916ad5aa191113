import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {buildRingPath} from '../../../../domain/reports/chartPaths';
import {formatPercent, type RingChart} from '../../../../domain/reports/charts';
import {AppText} from '../../../components/AppText';
import {Column, Row} from '../../../components/Layout';
import {colors, radii} from '../../../constants/theme';

const RADIUS = 52;
const DIAMETER = 2 * RADIUS;

export function RingPlot({chart: {title, fraction, legend}}: {chart: RingChart}) {
  return (
    <Row gap="lg" style={styles.container}>
      <View style={styles.ring}>
        <Svg
          aria-hidden
          width={DIAMETER}
          height={DIAMETER}
          viewBox={`${-RADIUS} ${-RADIUS} ${DIAMETER} ${DIAMETER}`}
          style={StyleSheet.absoluteFill}>
          <Path d={buildRingPath(1, RADIUS)} fill={colors.border} />
          {fraction ? <Path d={buildRingPath(fraction, RADIUS)} fill={colors.primary} /> : null}
        </Svg>
        <AppText variant="headline" maxFontSizeMultiplier={1.2}>
          {formatPercent(fraction)}
        </AppText>
      </View>
      <Column gap="xxs" grow>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {legend.map((text, index) => (
          <Row key={text} gap="xs">
            <View style={[styles.swatch, index === 0 && styles.filledSwatch]} />
            <AppText variant="detail" grow>
              {text}
            </AppText>
          </Row>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1},
  ring: {width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center'},
  swatch: {width: 8, height: 8, borderRadius: radii.round, backgroundColor: colors.borderStrong},
  filledSwatch: {backgroundColor: colors.primary},
});
