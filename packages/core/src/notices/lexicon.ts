import { LETTERS, skeletonOf } from './normalise.ts';
import { spansOf, type Span } from './spans.ts';
import { de } from './vocabulary/de.ts';
import { en } from './vocabulary/en.ts';
import { fr } from './vocabulary/fr.ts';
import { ru } from './vocabulary/ru.ts';
import type { Topic } from './vocabulary/topics.ts';
import { tr } from './vocabulary/tr.ts';
import { transliterate } from './vocabulary/transliterate.ts';

// A pattern is compiled on first use, so that importing this folder costs the app's start nothing.
const compiled = new Map<string, RegExp>();

function sourceOf(topic: Topic): string {
  const phrases = [en[topic], de[topic], fr[topic], tr[topic], ru[topic], transliterate(ru[topic] ?? '')]
    .flatMap((list = '') => list.split(','))
    .map((phrase) => skeletonOf(phrase.trim()))
    .filter(Boolean)
    // The first alternative to match wins, so a phrase must come before its first word.
    .sort((a, b) => b.split(' ').length - a.split(' ').length);
  const source = [...new Set(phrases)]
    .join('|')
    .replaceAll('(', '(?:')
    .replaceAll('.', '\\.')
    .replaceAll(' ~ ', `(?![${LETTERS}])(?:[^.!?\\n]|\\.\\S|(?<=\\d)\\.){1,80}?(?<![${LETTERS}])`)
    .replaceAll(' ', '[\\s-]')
    .replaceAll('*', `[${LETTERS}]{0,24}`)
    .replaceAll('#', '(?<![\\d.,])\\d{1,3}(?!\\d)');
  return `(?<![${LETTERS}])(?:${source})(?![${LETTERS}])`;
}

function patternOf(topic: Topic, prefix = '', suffix = ''): RegExp {
  const key = prefix + topic + suffix;
  const pattern = compiled.get(key) ?? new RegExp(prefix + sourceOf(topic) + suffix, 'g');
  compiled.set(key, pattern);
  return pattern;
}

/** Where a skeleton speaks of a topic, in any of the five languages. */
export const find = (skeleton: string, topic: Topic): Span[] => spansOf(patternOf(topic), skeleton);

export const mentions = (skeleton: string, ...topics: Topic[]): boolean =>
  topics.some((topic) => skeleton.search(patternOf(topic)) >= 0);

export const opensWith = (skeleton: string, ...topics: Topic[]): boolean =>
  topics.some((topic) => skeleton.search(patternOf(topic, "^[ '/]?")) >= 0);

/** Allows for the punctuation that follows a label, as in "Ref.: #". */
export const closesWith = (skeleton: string, ...topics: Topic[]): boolean =>
  topics.some((topic) => skeleton.search(patternOf(topic, '', '[\\s:=#("«\\[-]{0,4}$')) >= 0);

/** Whether a skeleton closes with a label for the digits after it, as "card" or "invoice no." do. */
export function labels(skeleton: string, ...topics: Topic[]): boolean {
  if (closesWith(skeleton, ...topics)) return true;
  if (!closesWith(skeleton, 'number')) return false;
  return closesWith(skeleton.slice(0, find(skeleton, 'number').at(-1)?.start), ...topics);
}
