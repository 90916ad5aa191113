const MAX_ZOOM = 5;
/** The space beside the plan when it is zoomed out. */
const FIT_MARGIN = 16;
/** How far the plan can be dragged past an edge, which brings the label of a pin on that edge into view. */
const PAN_MARGIN = 72;

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the plan's top left corner within the container. At zoom 1 the whole plan is visible. */
export interface Viewport extends Point {
  zoom: number;
}

export interface MapGeometry {
  container: Size;
  /** The plan's size at zoom 1. */
  plan: Size;
}

function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function calculateGeometry(container: Size, image: Size): MapGeometry {
  const scale = Math.min(
    Math.max(1, container.width - 2 * FIT_MARGIN) / image.width,
    Math.max(1, container.height - 2 * FIT_MARGIN) / image.height,
  );
  return {container, plan: {width: image.width * scale, height: image.height * scale}};
}

function clampOffset(offset: number, planLength: number, containerLength: number): number {
  const lengthDifference = containerLength - planLength;
  return lengthDifference >= 0
    ? lengthDifference / 2
    : clampValue(offset, lengthDifference - PAN_MARGIN, PAN_MARGIN);
}

/** Centers the plan along an axis on which it fits, and otherwise keeps it over the container. */
export function clampViewport({container, plan}: MapGeometry, {x, y, zoom}: Viewport): Viewport {
  return {
    zoom,
    x: clampOffset(x, plan.width * zoom, container.width),
    y: clampOffset(y, plan.height * zoom, container.height),
  };
}

/** Converts a point of the container to fractions of the plan's width and height. */
export function convertToPlanPoint({plan}: MapGeometry, {x, y, zoom}: Viewport, point: Point): Point {
  return {x: (point.x - x) / (plan.width * zoom), y: (point.y - y) / (plan.height * zoom)};
}

/** The viewport that shows `planPoint` at `anchor`, or as near to it as the plan's edges allow. */
export function alignViewport(
  geometry: MapGeometry,
  planPoint: Point,
  anchor: Point,
  requestedZoom: number,
): Viewport {
  const zoom = clampValue(requestedZoom, 1, MAX_ZOOM);
  return clampViewport(geometry, {
    zoom,
    x: anchor.x - planPoint.x * geometry.plan.width * zoom,
    y: anchor.y - planPoint.y * geometry.plan.height * zoom,
  });
}

/** Changes the zoom, keeping the part of the plan at `focalPoint` there. */
export function zoomViewport(
  geometry: MapGeometry,
  viewport: Viewport,
  focalPoint: Point,
  zoom: number,
): Viewport {
  return alignViewport(geometry, convertToPlanPoint(geometry, viewport, focalPoint), focalPoint, zoom);
}
