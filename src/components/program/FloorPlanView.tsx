import MapPin from 'lucide-react-native/icons/map-pin';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useEffectEvent, useLayoutEffect, useMemo, useState} from 'react';
import {Animated, PixelRatio, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import type {StoredImage} from '../../../domain/api/files';
import type {Room} from '../../../domain/api/program';
import {useMapImageUri} from '../../api/mapImage';
import {colors, radii, shadows, sizes, spacing} from '../../constants/theme';
import {useServices} from '../../services/context';
import {AppText} from '../AppText';
import {IconButton} from '../Button';
import {Row} from '../Layout';
import {Touchable} from '../Touchable';
import {calculateGeometry, type Size} from './mapViewport';
import {useMapViewport} from './useMapViewport';

const PIN_WIDTH = 140;
const PIN_ICON_HEIGHT = 38;
const ZOOM_STEP = 1.7;

interface FloorPlanViewProps {
  eventId: string;
  image: StoredImage;
  /** A room without `mapX` and `mapY` gets no pin. */
  rooms: readonly Room[];
  selectedRoomId?: string | null;
  onPressRoom?(room: Room): void;
  /** Reports a tap on the plan itself, for placing a pin. */
  onPressPlan?(position: {mapX: number; mapY: number}): void;
}

function RoomPin({room, isSelected, onPress}: {room: Room; isSelected: boolean; onPress(): void}) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={room.name}
      onPress={onPress}
      style={styles.pin}>
      <View aria-hidden style={styles.pinIcon}>
        <MapPin
          size={isSelected ? PIN_ICON_HEIGHT : 28}
          color={colors.text}
          fill={isSelected ? colors.primary : colors.background}
        />
      </View>
      <View style={[styles.pinLabel, isSelected && styles.selectedPinLabel]}>
        <AppText
          variant="captionBold"
          color={isSelected ? 'textInverse' : 'text'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}>
          {room.name}
        </AppText>
      </View>
    </Touchable>
  );
}

function MeasuredFloorPlan({
  eventId,
  image,
  rooms,
  selectedRoomId,
  onPressRoom,
  onPressPlan,
  containerSize,
}: FloorPlanViewProps & {containerSize: Size}) {
  const {ImageView} = useServices();
  const uri = useMapImageUri(eventId, image);
  const {width, height} = image;
  const geometry = useMemo(
    () => calculateGeometry(containerSize, {width, height}),
    [containerSize, width, height],
  );
  const {values, dragGesture, doubleTapGesture, createTapGesture, multiplyZoom, centerPoint} =
    useMapViewport(geometry);
  const tapGesture = createTapGesture(
    ({x, y}) => Math.min(x, y) >= 0 && Math.max(x, y) <= 1 && onPressPlan?.({mapX: x, mapY: y}),
  );

  const centerSelectedRoom = useEffectEvent((isAnimated: boolean) => {
    const room = rooms.find(({id}) => id === selectedRoomId);
    centerPoint({x: room?.mapX ?? 0.5, y: room?.mapY ?? 0.5}, isAnimated);
  });
  useLayoutEffect(() => centerSelectedRoom(false), [geometry]);
  useLayoutEffect(() => centerSelectedRoom(true), [selectedRoomId]);

  const buildTranslation = (mapX: number, mapY: number) => [
    {translateX: Animated.add(values.x, Animated.multiply(values.zoom, mapX * geometry.plan.width))},
    {translateY: Animated.add(values.y, Animated.multiply(values.zoom, mapY * geometry.plan.height))},
  ];
  // An image is decoded at the size of its view, so the view has the full resolution and is scaled down.
  const layoutWidth = width / PixelRatio.get();
  const layoutHeight = height / PixelRatio.get();
  const planStyle = {
    width: layoutWidth,
    height: layoutHeight,
    left: -layoutWidth / 2,
    top: -layoutHeight / 2,
    transform: [
      ...buildTranslation(0.5, 0.5),
      {scale: Animated.multiply(values.zoom, geometry.plan.width / layoutWidth)},
    ],
  };

  return (
    <>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <GestureDetector gesture={Gesture.Exclusive(doubleTapGesture, tapGesture)}>
            <View collapsable={false} style={StyleSheet.absoluteFill}>
              <Animated.View style={[styles.plan, planStyle]}>
                {uri ? (
                  <ImageView uri={uri} fit="contain" label="Floor plan" style={StyleSheet.absoluteFill} />
                ) : null}
              </Animated.View>
            </View>
          </GestureDetector>
          {rooms.map(room =>
            room.mapX === null || room.mapY === null ? null : (
              <Animated.View
                key={room.id}
                pointerEvents="box-none"
                style={[
                  styles.pinAnchor,
                  room.id === selectedRoomId && styles.raised,
                  {transform: buildTranslation(room.mapX, room.mapY)},
                ]}>
                <RoomPin
                  room={room}
                  isSelected={room.id === selectedRoomId}
                  onPress={() => onPressRoom?.(room)}
                />
              </Animated.View>
            ),
          )}
        </View>
      </GestureDetector>
      <Row gap="xxs" style={styles.zoomButtons}>
        <IconButton icon={Minus} label="Zoom out" onPress={() => multiplyZoom(1 / ZOOM_STEP)} />
        <IconButton icon={Plus} label="Zoom in" onPress={() => multiplyZoom(ZOOM_STEP)} />
      </Row>
    </>
  );
}

/** A floor plan with room pins, to pinch, pan and double tap. It fills its parent. */
export function FloorPlanView(props: FloorPlanViewProps) {
  const [containerSize, setContainerSize] = useState<Size>();
  return (
    <View
      onLayout={({nativeEvent: {layout}}) => layout.width > 0 && setContainerSize(layout)}
      style={styles.container}>
      {containerSize && <MeasuredFloorPlan {...props} containerSize={containerSize} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceMuted},
  plan: {position: 'absolute'},
  pinAnchor: {
    position: 'absolute',
    top: -PIN_ICON_HEIGHT,
    left: -PIN_WIDTH / 2,
    width: PIN_WIDTH,
    alignItems: 'center',
  },
  raised: {zIndex: 1},
  pin: {minWidth: sizes.touchTarget, maxWidth: PIN_WIDTH, alignItems: 'center'},
  pinIcon: {height: PIN_ICON_HEIGHT, justifyContent: 'flex-end'},
  pinLabel: {
    maxWidth: PIN_WIDTH,
    paddingHorizontal: spacing.xs,
    paddingVertical: 3,
    borderRadius: radii.round,
    backgroundColor: colors.background,
    boxShadow: shadows.control,
  },
  selectedPinLabel: {backgroundColor: colors.text},
  zoomButtons: {position: 'absolute', top: spacing.xs, right: spacing.xs},
});
