import {useMemo, useRef, useState} from 'react';
import {Animated} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';
import {
  alignViewport,
  clampViewport,
  convertToPlanPoint,
  zoomViewport,
  type MapGeometry,
  type Point,
  type Viewport,
} from './mapViewport';

const DOUBLE_TAP_ZOOM = 2.5;
const ANIMATION_MS = 220;
const TAP_TOLERANCE = 12;

/** Holds a floor plan's position and zoom as animated values, with the gestures and commands that change them. */
export function useMapViewport(geometry: MapGeometry) {
  const viewportRef = useRef<Viewport>({x: 0, y: 0, zoom: 1});
  const [values] = useState(() => ({
    x: new Animated.Value(0),
    y: new Animated.Value(0),
    zoom: new Animated.Value(1),
  }));

  return useMemo(() => {
    const center = {x: geometry.container.width / 2, y: geometry.container.height / 2};
    const setViewport = (viewport: Viewport, isAnimated: boolean) => {
      viewportRef.current = viewport;
      for (const key of ['x', 'y', 'zoom'] as const) {
        if (isAnimated) {
          Animated.timing(values[key], {
            toValue: viewport[key],
            duration: ANIMATION_MS,
            useNativeDriver: false,
          }).start();
        } else {
          values[key].setValue(viewport[key]);
        }
      }
    };
    const setZoom = (focalPoint: Point, zoom: number, isAnimated: boolean) =>
      setViewport(zoomViewport(geometry, viewportRef.current, focalPoint, zoom), isAnimated);

    const pan = Gesture.Pan()
      .runOnJS(true)
      .averageTouches(true)
      .onChange(({changeX, changeY}) => {
        const {x, y, zoom} = viewportRef.current;
        setViewport(clampViewport(geometry, {x: x + changeX, y: y + changeY, zoom}), false);
      });
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({focalX, focalY, scaleChange}) =>
        setZoom({x: focalX, y: focalY}, viewportRef.current.zoom * scaleChange, false),
      );
    return {
      values,
      dragGesture: Gesture.Simultaneous(pan, pinch),
      doubleTapGesture: Gesture.Tap()
        .runOnJS(true)
        .numberOfTaps(2)
        .maxDistance(2 * TAP_TOLERANCE)
        .onStart(point => setZoom(point, viewportRef.current.zoom > 1 ? 1 : DOUBLE_TAP_ZOOM, true)),
      createTapGesture: (onTap: (planPoint: Point) => void) =>
        Gesture.Tap()
          .runOnJS(true)
          .maxDistance(TAP_TOLERANCE)
          .onStart(point => onTap(convertToPlanPoint(geometry, viewportRef.current, point))),
      multiplyZoom: (factor: number) => setZoom(center, viewportRef.current.zoom * factor, true),
      centerPoint: (planPoint: Point, isAnimated: boolean) =>
        setViewport(alignViewport(geometry, planPoint, center, viewportRef.current.zoom), isAnimated),
    };
  }, [geometry, values]);
}
