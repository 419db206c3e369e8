export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Range {
  min: number;
  max: number;
}

/** A rectangle in the axes' base units. */
export interface Domain {
  x: Range;
  y: Range;
}

export interface ChartAxis {
  quantityName: string;
  /** The base unit, without an SI prefix. */
  unit: string;
  defaultRange: Range;
}

export interface LineAppearance {
  color: string;
  isDashed: boolean;
  /** The number of earlier series that this one covers exactly. Defaults to 0. */
  overlapIndex?: number;
}

/** A function whose value never decreases as x increases. */
export interface PlottedFunction {
  /** Null where nothing is drawn. */
  calculateValue: (x: number) => number | null;
  /** The readout's text at `x`. */
  describeValue: (x: number) => string;
  /** Returns a polyline, in ascending order, that covers at least the part inside `domain`. */
  samplePoints: (domain: Domain) => readonly Point[];
}

export interface ChartSeries extends PlottedFunction, LineAppearance {
  /** Series with the same name share a legend entry and a readout row. */
  name: string;
  /** Distinguishes series with the same name. */
  columnName?: string;
}

/** A labelled line across the plot. A `maximum` shades the values above it and a `minimum` those below. */
export interface ChartGuide {
  kind: 'maximum' | 'minimum' | 'rating';
  axis: 'x' | 'y';
  value: number;
  label: string;
}

export interface ChartMarker extends Point {
  color: string;
  label?: string;
}

/** What a chart shows, independent of its size and viewport. */
export interface ChartSpec {
  /** For screen readers. */
  summary: string;
  xAxis: ChartAxis;
  yAxis: ChartAxis;
  /** The quantity that is held constant, shown after the x-axis title. */
  condition?: string;
  series: ChartSeries[];
  /** Where labels would collide, the earlier guide is kept. */
  guides: ChartGuide[];
  markers: ChartMarker[];
  /** Returns the advice below the readout's values at `x`, if any. */
  getAdvice?: (x: number) => string | null;
}

/** In plot coordinates. */
export interface CrosshairLayout {
  center: Point;
  /** Where the vertical line crosses each visible series. */
  markers: ChartMarker[];
}
