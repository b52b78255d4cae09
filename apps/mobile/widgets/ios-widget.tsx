import type { CardLine, Figure, ReminderLine, Target, WidgetFace } from '@cardfold/core/widget';
import { Capsule, Divider, HStack, Image, Link, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityHidden,
  accessibilityLabel,
  background,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  padding,
  privacySensitive,
  widgetURL,
  type ViewModifier,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX, ReactNode } from 'react';
import type { INKS } from './inks';

/** Empty in the placeholder that iOS draws before it has a timeline. */
interface IosWidgetProps {
  face?: WidgetFace;
  inks?: typeof INKS;
}

/**
 * Babel turns this function into a string that the extension runs. It can use only its arguments and
 * @expo/ui under their own names: nothing else from this file, and no syntax that needs a helper, such as spreading.
 */
export function IosWidget(props: IosWidgetProps, environment: WidgetEnvironment): JSX.Element {
  'widget';
  const { face, inks } = props;
  if (!face || !inks)
    return <Image systemName="creditcard.fill" modifiers={[containerBackground('clear', 'widget')]} />;

  const ink = environment.colorScheme === 'dark' ? inks.dark : inks.light;
  // A tinted home screen paints every solid shape white, which would swallow the text on it.
  const tinted = (environment.widgetRenderingMode ?? 'fullColor') !== 'fullColor';
  type Ground = Parameters<typeof containerBackground>[0];
  const gradient: Ground = {
    type: 'linearGradient',
    colors: ink.hero,
    startPoint: { x: 0, y: 0 },
    endPoint: { x: 1, y: 1 },
  };
  const fill = (ground: Ground) => background(tinted ? ink.inset : ground);
  const across = frame({ maxWidth: Infinity, alignment: 'leading' });
  const listed = frame({ maxWidth: Infinity, maxHeight: 50, alignment: 'leading' });

  const column = (children: ReactNode[], modifiers: ViewModifier[], spacing: number) => (
    <VStack alignment="leading" spacing={spacing} modifiers={modifiers}>
      {children}
    </VStack>
  );
  const row = (children: ReactNode[]) => <HStack spacing={8}>{children}</HStack>;
  const spring = <Spacer minLength={0} />;
  const words = (text: string, size: number, bold: boolean, color: string, fit: ViewModifier[]) => (
    <Text modifiers={[font({ size, weight: bold ? 'bold' : 'medium' }), foregroundStyle(color)].concat(fit)}>
      {text}
    </Text>
  );
  const cut = [lineLimit(1)];
  const shrunk = [lineLimit(1), minimumScaleFactor(0.3), layoutPriority(1)];
  const link = (target: Target, content: JSX.Element) => (
    <Link destination={target.link} modifiers={[accessibilityLabel(target.spoken)]}>
      {content}
    </Link>
  );
  const whole = (children: ReactNode[], inset: number, ground: Ground) =>
    column(
      children,
      [
        padding({ all: inset }),
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'topLeading' }),
        // iOS 16 has neither content margins nor container backgrounds.
        environment.widgetContentMargins ? containerBackground(ground, 'widget') : background(ground),
        privacySensitive(face.kind === 'figures'),
        widgetURL(face.link),
      ],
      0,
    );

  if (face.kind === 'notice') {
    const mark = <Image systemName="creditcard.fill" size={24} color={ink.onHero} />;
    const lines = [
      words(face.title, 17, true, ink.onHero, shrunk),
      words(face.message, 12, false, ink.onHero, [lineLimit(3)]),
    ];
    const spoken = [accessibilityElement(), accessibilityLabel(face.spoken)];
    return whole([column([mark, spring, lines], spoken, 2)], 14, gradient);
  }

  const figure = (shown: Figure, size: number) =>
    column(
      [
        words(shown.label, 11, false, ink.onHero, shrunk),
        words(shown.amount, size, true, ink.onHero, shrunk),
      ],
      [across],
      0,
    );
  const total = column(
    [figure(face.total, 27), face.unrated !== '' && words(face.unrated, 10, false, ink.onHero, cut)],
    [accessibilityElement(), accessibilityLabel(face.spoken)],
    0,
  );
  // The total's label speaks for these too.
  const inset = (figures: Figure[]) =>
    column(
      [row(figures.map((shown) => figure(shown, 14)))],
      [
        padding({ vertical: 6, horizontal: 10 }),
        background(ink.inset),
        clipShape('roundedRectangle', 12),
        accessibilityHidden(),
      ],
      0,
    );
  const updated = (color: string) => words(face.updated, 10, false, color, shrunk);

  if (environment.widgetFamily === 'systemSmall')
    return whole([total, spring, column([inset([face.net]), updated(ink.onHero)], [], 4)], 12, gradient);

  const hero = (children: ReactNode[], spacing: number) =>
    column(children, [padding({ all: 12 }), fill(gradient), clipShape('containerRelativeShape')], spacing);
  const add = (ground: string, color: string) =>
    link(
      face.add,
      <ZStack modifiers={[frame({ width: 44, height: 44 }), fill(ground), clipShape('circle')]}>
        <Image systemName="plus" color={color} modifiers={[font({ size: 19, weight: 'semibold' })]} />
      </ZStack>,
    );
  const due = (text: string, size: number, line: ReminderLine | CardLine) =>
    words(text, size, line.urgency !== 'later', ink[line.urgency], shrunk);
  const reminder = (line: ReminderLine) => {
    const amount = line.amount !== '' && words(line.amount, 12, false, ink.text, shrunk);
    const title = words(line.title, 13, true, ink.text, cut);
    return link(line, column([title, row([due(line.when, 12, line), spring, amount])], [listed], 1));
  };
  const hint = (text: string) => column([words(text, 12, false, ink.secondary, [lineLimit(2)])], [listed], 0);
  const reminders = (divider: JSX.Element) =>
    face.reminders.length === 0
      ? [hint(face.noReminders)]
      : face.reminders.map((line, at) => [at > 0 && divider, reminder(line)]);

  if (environment.widgetFamily === 'systemMedium') {
    const footer = row([updated(ink.secondary), spring, add(ink.accent, ink.onFill)]);
    const side = column(
      [reminders(<Divider />), spring, footer],
      [padding({ vertical: 2, leading: 2, trailing: 6 })],
      0,
    );
    return whole([row([hero([total, spring, inset([face.net])], 0), side])], 6, ink.card);
  }

  const bar = (share: number, color: string) => (
    <Capsule
      modifiers={[
        foregroundStyle(tinted && color === ink.border ? ink.inset : color),
        frame({ width: 84 * share, height: 5 }),
      ]}
    />
  );
  const card = (line: CardLine) => {
    const name = words(line.name, 13, true, ink.text, cut);
    const payment = due(line.payment, 11, line);
    if (line.available === '') return link(line, column([name, payment], [listed], 1));
    const available = words(line.available, 12, false, line.overLimit ? ink.overdue : ink.text, shrunk);
    const meter = (
      <ZStack alignment="leading">
        {bar(1, ink.border)}
        {bar(line.used, line.overLimit ? ink.overdue : ink.accent)}
      </ZStack>
    );
    return link(line, column([row([name, spring, available]), row([meter, spring, payment])], [listed], 1));
  };
  const cards = face.cards.slice(0, 4);
  const allCards =
    cards.length < face.cards.length &&
    link(face.allCards, words(face.allCards.spoken, 10, true, ink.accent, cut));
  const lists = [
    row(reminders(<Divider modifiers={[frame({ height: 28 })]} />)),
    <Divider key="rule" />,
    cards.length === 0 ? hint(face.noCards) : cards.map(card),
    spring,
    row([updated(ink.secondary), spring, allCards]),
  ];
  const top = hero(
    [row([total, add(ink.onHero, ink.onWhite)]), inset([face.income, face.spending, face.net])],
    8,
  );
  return whole([top, column(lists, [padding({ horizontal: 12, bottom: 2 })], 0)], 6, ink.card);
}
