import type { Attributes, VisibilityTracker } from './extract-text';
import { StyleIndex, type Style } from './style-index';
import { convertAttributeColour } from './transform-element';

const DEFAULT_FONT_SIZE_PX = 16;
const MIN_READABLE_SIZE_PX = 3;
const MIN_READABLE_OPACITY = 0.05;
const OFF_SCREEN_OFFSET_PX = -900;

const SIZE_PROPERTIES = ['height', 'max-height', 'width', 'max-width'];
const OFFSET_PROPERTIES = ['left', 'top', 'text-indent', 'margin-left', 'margin-top'];
const COLOUR_PROPERTIES = ['color', 'background', 'background-color'];
const TRANSPARENT_COLOUR = /^(?:transparent|(?:rgb|hsl)a\(.*,0(?:\.0+)?\)|#[\da-f]{6}00)$/;

interface InheritedState {
  /** Hidden in a way that no descendant can undo. */
  isRemoved: boolean;
  visibility: string;
  fontSizePx: number;
  colour: string;
  background: string;
}

const INITIAL_STATE: InheritedState = {
  isRemoved: false,
  visibility: 'visible',
  fontSizePx: DEFAULT_FONT_SIZE_PX,
  colour: '#000000',
  background: '#ffffff',
};
const DEFAULT_LINK_COLOUR = '#0000ee';

/** NaN where `length` is not a number with a unit, so that every comparison with it is false. */
function convertToPixels(length: string | undefined, fontSizePx: number): number {
  const [, amount, unit = ''] = /^(-?[\d.]+)([a-z%]{0,3})$/.exec(length ?? '') ?? [];
  const pixelsPerUnit: Record<string, number> = {
    '': 1,
    px: 1,
    pt: 4 / 3,
    em: fontSizePx,
    rem: DEFAULT_FONT_SIZE_PX,
  };
  return Number(amount) === 0 ? 0 : Number(amount) * (pixelsPerUnit[unit] ?? NaN);
}

/** Gives the common spellings of one colour the same six-digit form. */
function normalizeColour(colour: string): string {
  const compact = convertAttributeColour(colour).toLowerCase().replace(/\s+/g, '');
  const channels = /^rgb\((\d+),(\d+),(\d+)\)$/.exec(compact)?.slice(1).map(Number);
  if (channels) return `#${Buffer.from(channels).toString('hex')}`;
  if (compact === 'white') return '#ffffff';
  if (compact === 'black') return '#000000';
  return compact.replace(/^#(\w)(\w)(\w)$/, '#$1$1$2$2$3$3');
}

function isRemoved(style: Style, attributes: Attributes): boolean {
  const getPixels = (property: string) =>
    convertToPixels(style.get(property), DEFAULT_FONT_SIZE_PX);
  const display = style.get('display') ?? ('hidden' in attributes ? 'none' : '');
  const isClipped =
    style.get('overflow') === 'hidden' &&
    SIZE_PROPERTIES.some((property) => getPixels(property) < MIN_READABLE_SIZE_PX);
  return (
    display === 'none' ||
    isClipped ||
    parseFloat(style.get('opacity') ?? '1') < MIN_READABLE_OPACITY ||
    OFFSET_PROPERTIES.some((property) => getPixels(property) < OFF_SCREEN_OFFSET_PX)
  );
}

/** Layouts set `font-size: 0` on wrappers, and a readable size again inside them. */
function computeFontSize(style: Style, attributes: Attributes, parentSizePx: number): number {
  if (!style.has('font-size') && !style.has('font') && !attributes.size) return parentSizePx;
  const sizePx = convertToPixels(style.get('font-size'), parentSizePx);
  return Number.isNaN(sizePx) ? DEFAULT_FONT_SIZE_PX : sizePx;
}

function computeColour(style: Style, attributes: Attributes, parentColour: string): string {
  const colour = style.get('color') ?? attributes.color;
  if (colour === undefined) return attributes.href ? DEFAULT_LINK_COLOUR : parentColour;
  return colour === 'inherit' ? parentColour : normalizeColour(colour);
}

/** A background image gives a value that equals no text colour. */
function computeBackground(style: Style, attributes: Attributes, parentBackground: string): string {
  const image = style.get('background-image') ?? style.get('background') ?? '';
  if (attributes.background || /(?:url|gradient)\(/.test(image)) return 'image';
  const background = style.get('background-color') ?? style.get('background') ?? attributes.bgcolor;
  const colour = normalizeColour(background ?? 'transparent');
  return TRANSPARENT_COLOUR.test(colour) ? parentBackground : colour;
}

/**
 * Detects the usual ways to hide text in sanitized markup. It does no layout, so text that a
 * complex selector or an overlapping element hides counts as visible.
 */
export function createVisibilityTracker(styleSheet: string): VisibilityTracker {
  const styles = new StyleIndex(styleSheet);
  const areColoursKnown = !COLOUR_PROPERTIES.some((name) => styles.unmatchedProperties.has(name));
  const isFontSizeKnown = !styles.unmatchedProperties.has('font-size');
  const ancestorStates: InheritedState[] = [];
  let state = INITIAL_STATE;

  return {
    enterElement(tagName, attributes) {
      const style = styles.getStyle(tagName, attributes);
      const parentSizePx = isFontSizeKnown ? state.fontSizePx : DEFAULT_FONT_SIZE_PX;
      ancestorStates.push(state);
      state = {
        isRemoved: state.isRemoved || isRemoved(style, attributes),
        visibility: style.get('visibility') ?? state.visibility,
        fontSizePx: computeFontSize(style, attributes, parentSizePx),
        colour: computeColour(style, attributes, state.colour),
        background: computeBackground(style, attributes, state.background),
      };
    },
    leaveElement() {
      state = ancestorStates.pop() ?? INITIAL_STATE;
    },
    isTextVisible() {
      if (state.isRemoved || state.fontSizePx < MIN_READABLE_SIZE_PX) return false;
      if (state.visibility === 'hidden' || state.visibility === 'collapse') return false;
      if (areColoursKnown && state.colour === state.background) return false;
      return !TRANSPARENT_COLOUR.test(state.colour);
    },
  };
}
