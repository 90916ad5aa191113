import {useEffect, useState} from 'react';
import {Animated, Easing, Platform, StyleSheet, useWindowDimensions, View} from 'react-native';
import {colors} from '../../constants/theme';

const PARTICLE_COUNT = 70;
const DURATION_MS = 5000;
const PARTICLE_COLORS = [colors.primary, colors.scannerWarning, colors.white, colors.primaryMuted];

function generateParticles() {
  return Array.from({length: PARTICLE_COUNT}, (_, index) => ({
    backgroundColor: PARTICLE_COLORS[index % PARTICLE_COLORS.length],
    xFraction: Math.random(),
    startFraction: Math.random(),
    endFraction: Math.random(),
    rotationDegrees: 1800 * (Math.random() - 0.5),
  }));
}

/** Falls once across its parent. */
export function Confetti() {
  const {height} = useWindowDimensions();
  const [particles] = useState(generateParticles);
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: DURATION_MS,
      easing: Easing.out(Easing.quad),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);
  const interpolateProgress = (outputRange: number[] | string[]) =>
    progress.interpolate({inputRange: [0, 1], outputRange});
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      {particles.map(({backgroundColor, xFraction, startFraction, endFraction, rotationDegrees}, index) => (
        <Animated.View
          key={index}
          style={[
            styles.particle,
            {
              backgroundColor,
              left: `${100 * xFraction}%`,
              transform: [
                {translateY: interpolateProgress([-height * startFraction, height * (1 + endFraction)])},
                {rotate: interpolateProgress(['0deg', `${rotationDegrees}deg`])},
              ],
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {overflow: 'hidden', pointerEvents: 'none'},
  particle: {position: 'absolute', width: 8, height: 14, borderRadius: 2},
});
