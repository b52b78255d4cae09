import type { Target } from '@cardfold/core/widget';

// The few shapes that both Android's widget and the preview in Settings can draw.

export interface Extent {
  width: number;
  height: number;
}

interface BoxLook extends Partial<Extent> {
  /** A row centres its children vertically. */
  row?: boolean;
  /** Centres its children along its direction. */
  centred?: boolean;
  grow?: boolean;
  gap?: number;
  padding?: readonly [vertical: number, horizontal: number];
  /** A colour, or the two ends of a gradient. */
  ground?: string | readonly string[];
  radius?: number;
  target?: Target;
}

export interface Box extends BoxLook {
  children: Part[];
}

export interface Words {
  text: string;
  width: number;
  size: number;
  color: string;
  bold?: boolean;
  right?: boolean;
  lines: number;
}

export interface Drawing extends Extent {
  path: string;
  color: string;
}

export type Part = Box | Words | Drawing;

export const box = (look: BoxLook, ...children: (Part | false)[]): Box => ({
  ...look,
  children: children.filter((child) => child !== false),
});

export const SPRING = box({ grow: true });

const EMS: readonly [RegExp, number][] = [
  [/[\s.,:·’'ijlıIİ]/, 0.3],
  [/[frt1]/, 0.45],
  [/[mwMWжмшщыюфЖМШЩЮФ]/, 0.93],
  [/[a-z]/, 0.61],
  [/[A-ZА-Я]/, 0.75],
];

/** A little more than the text's width in Inter. Android draws the widget without a chance to measure. */
export const widthOf = (text: string, size: number): number =>
  Math.ceil(
    [...text].reduce((sum, sign) => sum + (EMS.find(([signs]) => signs.test(sign))?.[1] ?? 0.68), 0) * size,
  );

type WordsLook = Omit<Words, 'text' | 'lines'> & { lines?: number };

/** Text that ends in an ellipsis if it is too long. */
export const words = (text: string, look: WordsLook): Words => ({ text, lines: 1, ...look });

/** The largest size, in halves, at which each of the texts fits. */
export const sizeToFit = (texts: string[], width: number, largest: number): number =>
  Math.min(largest, ...texts.map((text) => Math.floor((200 * width) / widthOf(text, 100)) / 2));

/** Text that gets smaller until it fits, since a figure must never lose a digit. */
export const fitted = (text: string, look: WordsLook): Words =>
  words(text, { ...look, size: sizeToFit([text], look.width, look.size) });

/** `path` is in a square of 24. */
export const drawing = (path: string, side: number, color: string): Drawing => ({
  path,
  color,
  width: side,
  height: side,
});
