// What a widget draws, already in words. Nothing here is ever null: iOS keeps it in a property list.

/** A part that can be tapped. */
export interface Target {
  link: string;
  /** What a screen reader says for it. */
  spoken: string;
}

export interface Figure {
  label: string;
  amount: string;
}

export type Urgency = 'later' | 'today' | 'overdue';

export interface ReminderLine extends Target {
  title: string;
  when: string;
  urgency: Urgency;
  /** Empty without one, and when amounts are hidden. */
  amount: string;
}

export interface CardLine extends Target {
  name: string;
  /** Empty when amounts are hidden. */
  available: string;
  overLimit: boolean;
  /** The used part of the limit, from 0 to 1. */
  used: number;
  payment: string;
  urgency: Urgency;
}

export interface FiguresFace extends Target {
  kind: 'figures';
  total: Figure;
  income: Figure;
  spending: Figure;
  net: Figure;
  /** Names the currencies that the totals leave out, or is empty. */
  unrated: string;
  reminders: ReminderLine[];
  noReminders: string;
  cards: CardLine[];
  noCards: string;
  /** For a widget with no room for every card. */
  allCards: Target;
  add: Target;
  updated: string;
}

/** Stands in for the figures when there are none to show. */
export interface NoticeFace extends Target {
  kind: 'notice';
  title: string;
  message: string;
}

export type WidgetFace = FiguresFace | NoticeFace;
