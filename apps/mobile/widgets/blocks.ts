import type { CardLine, Figure, FiguresFace, ReminderLine, Target } from '@cardfold/core/widget';
import { RADIUS, SIZE } from '@/constants/theme';
import type { Ink } from './inks';
import { box, drawing, fitted, sizeToFit, SPRING, widthOf, words, type Box, type Extent } from './parts';

const PLUS =
  'M10.75 5.25a1.25 1.25 0 0 1 2.5 0v5.5h5.5a1.25 1.25 0 0 1 0 2.5h-5.5v5.5a1.25 1.25 0 0 1-2.5 0v-5.5h-5.5a1.25 1.25 0 0 1 0-2.5h5.5z';
const GAP = 8;
const LEAST_SIZE = 10;
const METER = { height: 5, radius: 3 };

export const addButton = (target: Target, ground: string, color: string): Box =>
  box(
    {
      row: true,
      centred: true,
      width: SIZE.target,
      height: SIZE.target,
      radius: SIZE.target / 2,
      ground,
      target,
    },
    drawing(PLUS, 24, color),
  );

/** A label over its amount, on the indigo ground. */
export const figureBlock = ({ label, amount }: Figure, width: number, size: number, ink: Ink): Box =>
  box(
    { width },
    fitted(label, { width, size: 11, color: ink.onHero }),
    fitted(amount, { width, size, bold: true, color: ink.onHero }),
  );

export const totalBlock = ({ total, unrated }: FiguresFace, width: number, size: number, ink: Ink): Box =>
  box(
    { width },
    figureBlock(total, width, size, ink),
    unrated !== '' && words(unrated, { width, size: 10, color: ink.onHero }),
  );

/** Figures side by side on the darker panel, all in one size. */
export function insetBlock(figures: Figure[], outer: number, ink: Ink): Box {
  const width = Math.floor((outer - 20 - GAP * (figures.length - 1)) / figures.length);
  const look = (part: keyof Figure, largest: number) => ({
    width,
    color: ink.onHero,
    size: sizeToFit(
      figures.map((figure) => figure[part]),
      width,
      largest,
    ),
  });
  return box(
    { row: true, width: outer, gap: GAP, padding: [6, 10], ground: ink.inset, radius: RADIUS.tile },
    ...figures.map(({ label, amount }) =>
      box({ width }, words(label, look('label', 11)), words(amount, { ...look('amount', 14), bold: true })),
    ),
  );
}

export const rule = (width: number, ink: Ink): Box => box({ width, height: 1, ground: ink.border });

/** Says what an empty list is for. */
export const hint = (text: string, { width, height }: Extent, ink: Ink): Box =>
  box({ width, height, centred: true }, words(text, { width, size: 12, lines: 3, color: ink.secondary }));

export function reminderBlock(line: ReminderLine, { width, height }: Extent, ink: Ink): Box {
  const when = { bold: line.urgency !== 'later', color: ink[line.urgency] };
  const size = sizeToFit([line.when + line.amount], width - 4, 12);
  const left = widthOf(line.when, size);
  const sideBySide = box(
    { row: true, width },
    words(line.when, { ...when, width: left, size }),
    words(line.amount, { width: width - left, size, right: true, color: ink.text }),
  );
  const stacked = box(
    { width },
    fitted(line.when, { ...when, width, size: LEAST_SIZE }),
    fitted(line.amount, { width, size: LEAST_SIZE, color: ink.text }),
  );
  return box(
    { width, height, centred: true, gap: 1, target: line },
    words(line.title, { width, size: 13, bold: true, color: ink.text }),
    size < LEAST_SIZE ? stacked : sideBySide,
  );
}

export function cardBlock(line: CardLine, { width, height }: Extent, ink: Ink): Box {
  const shown = line.available !== '';
  const available = Math.min(widthOf(line.available, 12), Math.floor(width * 0.68));
  const meter = Math.round(width / 4);
  const used = Math.round(meter * line.used);
  return box(
    { width, height, centred: true, gap: 1, target: line },
    box(
      { row: true, width },
      words(line.name, { width: width - available - GAP, size: 13, bold: true, color: ink.text }),
      SPRING,
      shown &&
        fitted(line.available, {
          width: available,
          size: 12,
          right: true,
          color: line.overLimit ? ink.overdue : ink.text,
        }),
    ),
    box(
      { row: true, width, gap: GAP },
      shown &&
        box(
          { ...METER, width: meter, ground: ink.border },
          used > 0 && box({ ...METER, width: used, ground: line.overLimit ? ink.overdue : ink.accent }),
        ),
      fitted(line.payment, {
        width: shown ? width - meter - GAP : width,
        size: 11,
        right: shown,
        bold: line.urgency !== 'later',
        color: ink[line.urgency],
      }),
    ),
  );
}
