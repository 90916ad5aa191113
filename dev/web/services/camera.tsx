import jsQR from 'jsqr';
import {useEffect, useEffectEvent, useRef} from 'react';
import type {CameraFailure, CameraService, QrCameraProps} from '../../../src/services/camera';
import {usePreviewSetting, writePreviewSetting} from './previewSetting';

const FRAME_INTERVAL_MS = 100;
const DEFAULT_FRAME_COUNT = 6;
const CANVAS_STYLE = {position: 'absolute', width: '100%', height: '100%'} as const;
const WEBCAM_STYLE = {...CANVAS_STYLE, objectFit: 'cover'} as const;
const IMAGE_STYLE = {...CANVAS_STYLE, objectFit: 'scale-down'} as const;

/** The `detail` of a `cameraimage` event on the window, which holds a picture in front of the camera. */
export interface CameraImage {
  imageUrl: string;
  frameCount?: number;
}

type FrameListener = (source: CanvasImageSource | null, width: number, height: number) => void;

function streamPresentedImages(onFrame: FrameListener): () => void {
  let timer: number | undefined;
  const presentImage = async (event: Event) => {
    const {imageUrl, frameCount = DEFAULT_FRAME_COUNT} = (event as CustomEvent<CameraImage>).detail;
    const image = Object.assign(new Image(), {src: imageUrl});
    await image.decode();
    const emitFrames = (remainingCount: number) => {
      clearTimeout(timer);
      onFrame(remainingCount > 0 ? image : null, image.width, image.height);
      if (remainingCount > 0) {
        timer = window.setTimeout(() => emitFrames(remainingCount - 1), FRAME_INTERVAL_MS);
      }
    };
    emitFrames(frameCount);
  };
  window.addEventListener('cameraimage', presentImage);
  return () => {
    clearTimeout(timer);
    window.removeEventListener('cameraimage', presentImage);
  };
}

function streamWebcam(
  facingMode: string,
  onFrame: FrameListener,
  onFailure: (failure: CameraFailure) => void,
): () => void {
  const video = Object.assign(document.createElement('video'), {muted: true, playsInline: true});
  const timer = setInterval(
    () => video.videoWidth > 0 && onFrame(video, video.videoWidth, video.videoHeight),
    FRAME_INTERVAL_MS,
  );
  const streamRequest = navigator.mediaDevices.getUserMedia({video: {facingMode}});
  streamRequest
    .then(srcObject => Object.assign(video, {srcObject}).play())
    .catch((error: Error) => onFailure(error.name === 'NotAllowedError' ? 'denied' : 'unavailable'));
  return () => {
    clearInterval(timer);
    streamRequest.then(
      stream => stream.getTracks().forEach(track => track.stop()),
      () => undefined,
    );
  };
}

/** Decodes the pixels of the webcam, or of a picture from the dev panel. */
function BrowserQrCamera({position, isTorchOn, onDecode, onFailureChange}: QrCameraProps) {
  const cameraSetting = usePreviewSetting('camera');
  const canvasRef = useRef<HTMLCanvasElement>(null);

  const decodeFrame = useEffectEvent<FrameListener>((source, width, height) => {
    const context =
      canvasRef.current &&
      Object.assign(canvasRef.current, {width, height}).getContext('2d', {willReadFrequently: true});
    if (context && source) {
      context.drawImage(source, 0, 0);
      const text = jsQR(context.getImageData(0, 0, width, height).data, width, height, {
        inversionAttempts: 'dontInvert',
      })?.data;
      if (text) {
        window.dispatchEvent(new Event('cameradecode'));
        onDecode(text);
      }
    }
  });

  useEffect(() => {
    onFailureChange(cameraSetting === 'denied' ? 'denied' : null);
    const onFrame: FrameListener = (...frame) => decodeFrame(...frame);
    if (cameraSetting === 'webcam') {
      return streamWebcam(position === 'front' ? 'user' : 'environment', onFrame, onFailureChange);
    }
    return cameraSetting === 'panel' ? streamPresentedImages(onFrame) : undefined;
  }, [cameraSetting, position, onFailureChange]);

  return (
    <canvas
      ref={canvasRef}
      aria-hidden
      data-camera={position}
      data-torch={isTorchOn}
      style={cameraSetting === 'webcam' ? WEBCAM_STYLE : IMAGE_STYLE}
    />
  );
}

export const browserCamera: CameraService = {
  QrCamera: BrowserQrCamera,
  /** Stands for the user granting access in the system settings. */
  openSettings: async () => writePreviewSetting('camera', 'panel'),
  playVibration: pattern => document.documentElement.setAttribute('data-vibration', pattern.join()),
};
