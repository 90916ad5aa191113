import {useRef} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import type {ListedTicket, Ticket} from '../../../domain/api/tickets';
import {Row} from '../../components/Layout';
import {Touchable} from '../../components/Touchable';
import {colors, radii, SCREEN_GUTTER, sizes, spacing} from '../../constants/theme';
import {TicketCard} from './TicketCard';

interface TicketPagerProps {
  tickets: ListedTicket[];
  storedTickets: readonly Ticket[];
  pageIndex: number;
  hasPainted: boolean;
  onPageChange(pageIndex: number): void;
}

export function TicketPager({tickets, storedTickets, pageIndex, hasPainted, onPageChange}: TicketPagerProps) {
  const scrollRef = useRef<ScrollView>(null);
  const neighborCount = hasPainted ? 1 : 0;
  const pageWidth = Math.min(useWindowDimensions().width, sizes.narrowContent);
  const scrollToPage = (index: number, animated: boolean) =>
    scrollRef.current?.scrollTo({x: index * pageWidth, animated});
  return (
    <View style={styles.pager}>
      <ScrollView
        ref={scrollRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onContentSizeChange={() => scrollToPage(pageIndex, false)}
        onScroll={({nativeEvent}) => onPageChange(Math.round(nativeEvent.contentOffset.x / pageWidth))}>
        {tickets.map((ticket, index) => (
          <View key={ticket.id} aria-hidden={index !== pageIndex} style={[styles.page, {width: pageWidth}]}>
            {Math.abs(index - pageIndex) <= neighborCount && (
              <TicketCard
                ticket={ticket}
                hasCoverBackground={hasPainted}
                width={pageWidth - 2 * SCREEN_GUTTER}
                isStored={storedTickets.some(
                  ({id, revision}) => id === ticket.id && revision === ticket.revision,
                )}
              />
            )}
          </View>
        ))}
      </ScrollView>
      {hasPainted && tickets.length > 1 && (
        <Row gap="none" justify="center" wrap style={styles.indicators}>
          {tickets.map((ticket, index) => (
            <Touchable
              key={ticket.id}
              aria-label={`Show ticket ${index + 1}`}
              hitSlop={{top: 10, bottom: 10}}
              onPress={() => scrollToPage(index, true)}
              style={styles.indicatorButton}>
              <View style={[styles.indicator, index === pageIndex && styles.currentIndicator]} />
            </Touchable>
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {marginHorizontal: -SCREEN_GUTTER, marginBottom: -spacing.md},
  page: {paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.md},
  indicators: {marginTop: -spacing.sm, marginBottom: spacing.xxs, paddingHorizontal: SCREEN_GUTTER},
  indicatorButton: {padding: spacing.xs},
  indicator: {width: 8, height: 8, borderRadius: radii.round, backgroundColor: colors.borderStrong},
  currentIndicator: {width: 20, backgroundColor: colors.primary},
});
