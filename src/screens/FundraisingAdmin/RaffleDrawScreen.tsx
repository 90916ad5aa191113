import Sparkles from 'lucide-react-native/icons/sparkles';
import Trophy from 'lucide-react-native/icons/trophy';
import {useEffect} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {Defs, RadialGradient, Rect, Stop} from 'react-native-svg';
import type {Raffle} from '../../../domain/api/raffles';
import {formatRaffleNumber} from '../../../domain/fundraising';
import {formatCount} from '../../../domain/text';
import {fundraisingApi, useRaffle} from '../../api/fundraising';
import {AppText} from '../../components/AppText';
import {requestConfirmation} from '../../components/confirmation';
import {Icon} from '../../components/Icon';
import {Column, Row} from '../../components/Layout';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {SubmitButton} from '../../components/SubmitButton';
import {colors, radii, SCREEN_GUTTER, spacing} from '../../constants/theme';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import type {ScreenProps} from '../../navigation/types';
import {useServices} from '../../services/context';
import {Confetti} from './Confetti';
import {useNumberReveal, type RevealedDigit} from './useNumberReveal';

function DrawDisplay({
  raffle,
  digits,
  headline,
}: {
  raffle: Raffle;
  digits: RevealedDigit[];
  headline: string;
}) {
  const {width, height} = useWindowDimensions();
  const tileWidth = Math.min((width - 4 * SCREEN_GUTTER) / digits.length - spacing.xs, height / 5);
  const headlineSize = Math.min(width, height) / 11;
  return (
    <>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id="drawBackground">
            <Stop offset={0} stopColor={colors.primary} stopOpacity={0.3} />
            <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect x="-25%" width="150%" height="100%" fill="url(#drawBackground)" />
      </Svg>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Column align="center" gap="xs">
          <Icon icon={Trophy} size={44} color="scannerWarning" />
          <AppText variant="headline" color="textInverse" align="center">
            {raffle.prize}
          </AppText>
        </Column>
        <Row gap="xs" justify="center">
          {digits.map(({text, isFinal}, index) => (
            <View key={index} style={[styles.tile, isFinal && styles.finalTile, {width: tileWidth}]}>
              <AppText
                variant="display"
                align="center"
                allowFontScaling={false}
                color={isFinal ? 'text' : 'textInverse'}
                style={{fontSize: 0.85 * tileWidth, lineHeight: 1.35 * tileWidth}}>
                {text}
              </AppText>
            </View>
          ))}
        </Row>
        <Column gap="xs">
          <AppText
            variant="display"
            color="textInverse"
            align="center"
            aria-live="polite"
            style={{fontSize: headlineSize, lineHeight: 1.2 * headlineSize}}>
            {headline}
          </AppText>
          <AppText
            color="scannerTextMuted"
            align="center">{`One winner from ${formatCount(raffle.ticketCount, 'ticket')}`}</AppText>
        </Column>
      </ScrollView>
    </>
  );
}

function WinnerReveal({raffle, winningNumber}: {raffle: Raffle; winningNumber: number}) {
  const {digits, isComplete, isMotionReduced} = useNumberReveal(formatRaffleNumber(winningNumber));
  return (
    <>
      <DrawDisplay
        raffle={raffle}
        digits={digits}
        headline={isComplete ? raffle.winnerName || 'We have a winner!' : 'And the winner is…'}
      />
      {isComplete && !isMotionReduced && <Confetti />}
    </>
  );
}

export function RaffleDrawScreen({route}: ScreenProps<'RaffleDraw'>) {
  const {eventId} = route.params;
  const {display} = useServices();
  const query = useRaffle(eventId);
  const [drawRaffle, {data: drawnRaffle}] = fundraisingApi.useDrawRaffleMutation();
  useEffect(() => display.preventSleep(), [display]);
  const draw = useAsyncAction(async () => {
    if (
      await requestConfirmation({
        title: 'Draw the winner now?',
        message: 'Ticket sales close, and the draw can’t be repeated.',
        confirmLabel: 'Draw',
      })
    ) {
      await drawRaffle({params: {id: eventId}}).unwrap();
    }
  }, 'inline');
  return (
    <QueryView query={{...query, data: drawnRaffle ?? query.data}} screenTitle="Raffle draw">
      {raffle => (
        <Screen
          title="Raffle draw"
          variant="dark"
          layout="fill"
          width="full"
          footer={
            raffle.winningNumber === null && (
              <SubmitButton action={draw} icon={Sparkles} label="Draw the winner" />
            )
          }>
          {raffle.winningNumber === null ? (
            <DrawDisplay
              raffle={raffle}
              headline="Who will it be?"
              digits={Array.from(formatRaffleNumber(raffle.ticketCount), () => ({text: '?', isFinal: false}))}
            />
          ) : (
            <WinnerReveal raffle={raffle} winningNumber={raffle.winningNumber} />
          )}
        </Screen>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center', gap: spacing.xxl, padding: SCREEN_GUTTER},
  tile: {borderRadius: radii.imageCard, backgroundColor: colors.scannerControl},
  finalTile: {backgroundColor: colors.primary},
});
