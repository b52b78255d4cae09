import type { FiguresFace, NoticeFace, WidgetFace } from '@cardfold/core/widget';
import { SIZE } from '@/constants/theme';
import {
  addButton,
  cardBlock,
  figureBlock,
  hint,
  insetBlock,
  reminderBlock,
  rule,
  totalBlock,
} from './blocks';
import type { Ink } from './inks';
import { box, drawing, fitted, SPRING, words, type Box, type Extent } from './parts';

/** The three sizes on a typical phone. On Android the user can drag it to any in between. */
export const WIDGET_SIZES = {
  small: { width: 158, height: 158 },
  medium: { width: 338, height: 158 },
  large: { width: 338, height: 354 },
} as const;

const MEDIUM_FROM_WIDTH = 260;
const LARGE_FROM_HEIGHT = 270;
/** Two rows of a phone on its side are lower than this. */
const ROOMY_FROM_HEIGHT = 150;
const CORNER = 22;
const RIM = 6;
const LEAST_ROW = 36;
const MARK =
  'M0 7.35V6.3a2.7 2.7 0 0 1 2.7-2.7h18.6A2.7 2.7 0 0 1 24 6.3v1.05zM0 9.6h24v2.85h-4.65a3.3 3.3 0 0 0-3.3 3.3v4.65H2.7A2.7 2.7 0 0 1 0 17.7zM3.6 16.05a0.9 0.9 0 0 0 0 1.8h4.2a0.9 0.9 0 0 0 0-1.8zM16.8 20.4v-4.65a2.55 2.55 0 0 1 2.55-2.55H24z';

function notice({ title, message }: NoticeFace, extent: Extent, ink: Ink): Box {
  const width = extent.width - 28;
  const wide = extent.width >= MEDIUM_FROM_WIDTH;
  return box(
    { padding: [14, 14], gap: 2, ground: ink.hero },
    extent.height >= ROOMY_FROM_HEIGHT && drawing(MARK, 32, ink.onHero),
    SPRING,
    fitted(title, { width, size: wide ? 20 : 15, bold: true, color: ink.onHero }),
    words(message, { width, size: wide ? 13 : 11, lines: 3, color: ink.onHero }),
  );
}

/** The total over the month's net: all of the small widget, and the left half of the medium one. */
function balance(face: FiguresFace, outer: number, roomy: boolean, ink: Ink, footer = ''): Box {
  const width = outer - 24;
  return box(
    { width: outer, padding: [roomy ? 12 : 6, 12], gap: roomy ? 4 : 0, ground: ink.hero },
    totalBlock(face, width, roomy ? 26 : 20, ink),
    SPRING,
    roomy ? insetBlock([face.net], width, ink) : figureBlock(face.net, width, 14, ink),
    footer !== '' && fitted(footer, { width, size: 10, color: ink.onHero }),
  );
}

function medium(face: FiguresFace, extent: Extent, ink: Ink): Box {
  const height = extent.height - 2 * RIM;
  const left = Math.round(extent.width * 0.45);
  const width = extent.width - left - 2 * RIM - 16;
  const listHeight = height - SIZE.target - 4;
  const rows = listHeight > 2 * LEAST_ROW ? 2 : 1;
  const row = { width, height: Math.min(56, Math.floor((listHeight - 1) / rows)) };
  const [first, second] = face.reminders.slice(0, rows).map((line) => reminderBlock(line, row, ink));
  return box(
    { row: true, padding: [RIM, RIM], gap: 10, ground: ink.card },
    { ...balance(face, left, extent.height >= ROOMY_FROM_HEIGHT, ink), height, radius: CORNER - RIM },
    box(
      { width, height, padding: [2, 0] },
      first ?? hint(face.noReminders, row, ink),
      ...(second ? [rule(width, ink), second] : []),
      SPRING,
      box(
        { row: true, width, gap: 4 },
        words(face.updated, { width: width - SIZE.target - 4, size: 10, lines: 2, color: ink.secondary }),
        addButton(face.add, ink.accent, ink.onFill),
      ),
    ),
  );
}

function reminderPair({ reminders, noReminders }: FiguresFace, { width, height }: Extent, ink: Ink): Box {
  const each = { width: reminders.length > 1 ? Math.floor((width - 21) / 2) : width, height };
  const [first, second] = reminders.map((line) => reminderBlock(line, each, ink));
  return box(
    { row: true, width, height, gap: 10 },
    first ?? hint(noReminders, each, ink),
    ...(second ? [box({ width: 1, height: 28, ground: ink.border }), second] : []),
  );
}

function large(face: FiguresFace, extent: Extent, ink: Ink): Box {
  const width = extent.width - 2 * RIM - 24;
  const heights = { hero: face.unrated ? 135 : 124, reminders: 50, footer: 18 };
  const room = extent.height - 2 * RIM - heights.hero - heights.reminders - heights.footer - 1;
  const cards = face.cards.slice(0, Math.floor(room / LEAST_ROW));
  const row = { width, height: Math.min(60, Math.floor(room / cards.length)) };
  const half = { width: Math.floor(width / 2), size: 10 };
  return box(
    { padding: [RIM, RIM], ground: ink.card },
    box(
      { height: heights.hero, padding: [12, 12], radius: CORNER - RIM, ground: ink.hero },
      box(
        { row: true, width, gap: 8 },
        totalBlock(face, width - SIZE.target - 8, 28, ink),
        addButton(face.add, ink.onHero, ink.onWhite),
      ),
      SPRING,
      insetBlock([face.income, face.spending, face.net], width, ink),
    ),
    box(
      { grow: true, padding: [0, 12] },
      reminderPair(face, { width, height: heights.reminders }, ink),
      rule(width, ink),
      ...cards.map((line) => cardBlock(line, row, ink)),
      cards.length === 0 && hint(face.noCards, { width, height: heights.reminders }, ink),
      SPRING,
      box(
        {
          row: true,
          width,
          height: heights.footer,
          target: cards.length < face.cards.length ? face.allCards : undefined,
        },
        fitted(face.updated, { ...half, color: ink.secondary }),
        cards.length < face.cards.length &&
          fitted(`${face.allCards.spoken} ›`, { ...half, bold: true, right: true, color: ink.accent }),
      ),
    ),
  );
}

function contentOf(face: WidgetFace, extent: Extent, ink: Ink): Box {
  if (face.kind === 'notice') return notice(face, extent, ink);
  if (extent.width < MEDIUM_FROM_WIDTH)
    return balance(face, extent.width, extent.height >= ROOMY_FROM_HEIGHT, ink, face.updated);
  return extent.height < LARGE_FROM_HEIGHT ? medium(face, extent, ink) : large(face, extent, ink);
}

/** Lays a face out in the room that the launcher gives. Every width is explicit, so it is the same in any painter. */
export function layoutOf(face: WidgetFace, { width, height }: Extent, ink: Ink): Box {
  const spoken = face.kind === 'figures' ? `${face.spoken}. ${face.updated}` : face.spoken;
  return {
    ...contentOf(face, { width, height }, ink),
    width,
    height,
    radius: CORNER,
    target: { link: face.link, spoken },
  };
}
