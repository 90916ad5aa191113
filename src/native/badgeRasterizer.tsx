import {createRef, useImperativeHandle, useRef, useState} from 'react';
import {PixelRatio, StyleSheet, Text, View} from 'react-native';
import {Images} from 'react-native-nitro-image';
import {captureRef, releaseCapture} from 'react-native-view-shot';
import {colors} from '../constants/theme';
import type {BadgeRasterizer, TextLayout} from '../services/badges';
import {generateId} from '../utils/generateId';

const hostRef = createRef<{captureLayout(layout: TextLayout): Promise<string>}>();

/** One printer dot is one physical pixel. */
function convertDotsToPoints<Lengths extends Record<string, number>>(lengths: Lengths): Lengths {
  return Object.fromEntries(
    Object.entries(lengths).map(([name, dots]) => [name, dots / PixelRatio.get()]),
  ) as Lengths;
}

/** Mounted behind the app. A badge is drawn here as native text, which shapes every script that the phone can show. */
export function BadgeRasterizerHost() {
  const viewRef = useRef<View>(null);
  const [request, setRequest] = useState<TextLayout & {id: string; onLayout(): void}>();

  useImperativeHandle(
    hostRef,
    () => ({
      async captureLayout(layout) {
        await new Promise(resolve =>
          setRequest({...layout, id: generateId(), onLayout: () => requestAnimationFrame(resolve)}),
        );
        return captureRef(viewRef, {format: 'png', result: 'tmpfile'}).finally(() => setRequest(undefined));
      },
    }),
    [],
  );

  return request ? (
    <View
      key={request.id}
      ref={viewRef}
      aria-hidden
      collapsable={false}
      onLayout={request.onLayout}
      style={[styles.badge, convertDotsToPoints({width: request.width, height: request.height})]}>
      {request.blocks.map(({lines, box, maxFontSize, fontWeight, textAlign}, index) => (
        <View key={index} style={[styles.block, convertDotsToPoints(box)]}>
          <Text
            adjustsFontSizeToFit
            allowFontScaling={false}
            numberOfLines={lines.length}
            style={[
              styles.text,
              {fontWeight, textAlign},
              convertDotsToPoints({fontSize: maxFontSize, maxHeight: box.height}),
            ]}>
            {lines.join('\n')}
          </Text>
        </View>
      ))}
    </View>
  ) : null;
}

export const nativeBadgeRasterizer: BadgeRasterizer = {
  async rasterizeText(layout) {
    if (!hostRef.current) {
      throw new Error('BadgeRasterizerHost is not mounted');
    }
    const fileUri = await hostRef.current.captureLayout(layout);
    try {
      const image = await (await Images.loadFromFileAsync(fileUri)).resizeAsync(layout.width, layout.height);
      return new Uint8Array((await image.toRawPixelDataAsync()).buffer);
    } finally {
      releaseCapture(fileUri);
    }
  },
};

const styles = StyleSheet.create({
  badge: {position: 'absolute', backgroundColor: colors.white},
  block: {position: 'absolute', justifyContent: 'center'},
  text: {color: colors.black},
});
