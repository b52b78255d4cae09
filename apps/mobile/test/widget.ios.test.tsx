import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { createContext, runInContext } from 'node:vm';
import { LANGUAGES } from '@cardfold/core/text';
import { snapshotOf } from '@cardfold/core/widget';
import { createWidget } from 'expo-widgets';
import { deviceWidgetHost } from '@/src/services/real/widget-host';
import { INKS } from '@/widgets/inks';
import { IosWidget } from '@/widgets/ios-widget';
import { USUAL_CONTENT } from './support/widget-content';
import { sampleFaces } from './support/widget-samples';

jest.mock('expo-widgets', () => ({ createWidget: jest.fn() }));

const FAMILIES = { small: 'systemSmall', medium: 'systemMedium', large: 'systemLarge' };
const IOS_17 = { widgetContentMargins: {}, widgetRenderingMode: 'fullColor', colorScheme: 'light' };
const LOOKS = [
  IOS_17,
  { ...IOS_17, colorScheme: 'dark' },
  { ...IOS_17, widgetRenderingMode: 'accented' },
  {},
];
const library = dirname(require.resolve('expo-widgets/package.json'));
const extension = createContext({});

// Builds the script that the extension runs, as the library's own Xcode step does.
beforeAll(() => {
  const folder = mkdtempSync(join(tmpdir(), 'cardfold-widget-'));
  const script = join(folder, 'runtime.js');
  const options = ['--platform', 'ios', '--dev', 'false', '--skip-server', '--bundle-output', script];
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export:embed',
      '--entry-file',
      join(library, 'bundle/index.ts'),
      ...options,
    ],
    {
      cwd: join(__dirname, '..'),
      stdio: 'pipe',
      env: {
        ...process.env,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OVERRIDE_METRO_CONFIG: join(library, 'metro.config.js'),
      },
    },
  );
  runInContext(readFileSync(script, 'utf8'), extension);
  runInContext(`globalThis.__expoWidgetLayout = (${IosWidget})`, extension);
  rmSync(folder, { recursive: true });
});

const nodesOf = (node) => [node, ...[node.props.children].flat(Infinity).filter(Boolean).flatMap(nodesOf)];
const draw = (face, widgetFamily, look = IOS_17) =>
  nodesOf(extension.__expoWidgetRender({ face, inks: INKS }, { ...look, widgetFamily }));
const propsOf = (nodes, name) => nodes.flatMap(({ props }) => props[name] ?? []);
const modifierOf = ({ props }, type) => props.modifiers?.find(({ $type }) => $type === type);

test.each(Object.entries(USUAL_CONTENT))(
  'the %s widget shows its figures and links',
  (size, { texts, links }) => {
    const nodes = draw(sampleFaces('en').usual, FAMILIES[size]);
    expect(propsOf(nodes, 'text')).toEqual(texts);
    expect([modifierOf(nodes[0], 'widgetURL').url, ...propsOf(nodes, 'destination')]).toEqual(links);
  },
);

test.each(LANGUAGES)('every size and state is a tree that iOS can draw and read out, in %s', (language) => {
  const swift = readFileSync(join(library, 'ios/Widgets/DynamicView.swift'), 'utf8');
  for (const face of Object.values(sampleFaces(language))) {
    for (const nodes of Object.values(FAMILIES).flatMap((family) =>
      LOOKS.map((look) => draw(face, family, look)),
    )) {
      expect(propsOf(nodes, 'text')).toContain(face.total?.amount ?? face.title);
      expect(propsOf(nodes, 'text').includes(face.unrated)).toBe(Boolean(face.unrated));
      expect(nodes.filter(({ type }) => !swift.includes(`case "${type}"`))).toEqual([]);
      const labels = nodes.flatMap((node) => modifierOf(node, 'accessibilityLabel')?.label ?? []);
      expect(labels[0]).toBe(face.spoken);
      expect(labels).toHaveLength(1 + propsOf(nodes, 'destination').length);
    }
  }
});

test('the placeholder draws without a timeline', () => {
  expect(extension.__expoWidgetRender({}, { ...IOS_17, widgetFamily: 'systemSmall' }).type).toBe('ImageView');
});

test('a write gives iOS a timeline whose entries start at midnight', async () => {
  const { usual, outdated } = sampleFaces('en');
  const updateTimeline = jest.fn();
  createWidget.mockReturnValue({ updateTimeline });
  const snapshot = snapshotOf([
    { day: '2027-03-10', face: usual },
    { day: '2027-04-11', face: outdated },
  ]);
  await deviceWidgetHost().write(snapshot);
  expect(createWidget).toHaveBeenCalledWith('Overview', expect.any(String));
  expect(updateTimeline).toHaveBeenCalledWith([
    { date: new Date(2027, 2, 10), props: { face: usual, inks: INKS } },
    { date: new Date(2027, 3, 11), props: { face: outdated, inks: INKS } },
  ]);
  expect(await deviceWidgetHost().read()).toEqual(snapshot);
});
