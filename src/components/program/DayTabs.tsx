import {useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import type {ProgramDay} from '../../../domain/program/programIndex';
import {colors, radii, SCREEN_GUTTER, sizes, spacing} from '../../constants/theme';
import {AppText} from '../AppText';
import {Row} from '../Layout';
import {Touchable} from '../Touchable';

interface DayTabsProps {
  days: readonly Omit<ProgramDay, 'sessions'>[];
  selectedKey: string | undefined;
  onSelect(dayKey: string): void;
}

/** Spans the screen, with its own gutter, and scrolls when the days do not fit. Renders nothing for a single day. */
export function DayTabs({days, selectedKey, onSelect}: DayTabsProps) {
  const scrollRef = useRef<ScrollView>(null);
  return days.length < 2 ? null : (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}>
      <Row role="tablist" gap="xs" style={styles.tabs}>
        {days.map(({key, weekdayText, dateText}) => {
          const isSelected = key === selectedKey;
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onSelect(key)}
              onLayout={({nativeEvent: {layout}}) =>
                isSelected &&
                scrollRef.current?.scrollTo({x: Math.max(0, layout.x - 1.5 * layout.width), animated: false})
              }
              style={[styles.tab, isSelected && styles.selected]}>
              <AppText variant="detail" align="center">
                <AppText variant="labelBold">{weekdayText}</AppText> {dateText}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: {flexGrow: 0, flexShrink: 0},
  content: {flexGrow: 1, paddingHorizontal: SCREEN_GUTTER},
  tabs: {flexGrow: 1},
  tab: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
});
