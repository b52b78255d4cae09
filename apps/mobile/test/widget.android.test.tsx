import { LANGUAGES } from '@cardfold/core/text';
import { snapshotOf } from '@cardfold/core/widget';
import { AppRegistry, NativeModules } from 'react-native';
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';
import { WIDGET_SIZES } from '@/widgets/layout';
import { USUAL_CONTENT } from './support/widget-content';
import { SAMPLE_SIZES, sampleFaces } from './support/widget-samples';

const placed = { widgetName: 'Overview', widgetId: 7, ...WIDGET_SIZES.medium };
const drawWidgetById = jest.fn();
// The library looks for its native half as it loads.
NativeModules.AndroidWidget = {
  drawWidgetById,
  getWidgetInfo: async (name) => (name === placed.widgetName ? [placed] : []),
};
const { androidWidget } = jest.requireActual('../widgets/android-widget');
const { deviceWidgetHost } = jest.requireActual('../src/services/real/widget-host');

const nodesOf = (tree) => [tree, ...(tree.children ?? []).flatMap(nodesOf)];
const propsOf = (tree, name) => nodesOf(tree).flatMap(({ props }) => props[name] || []);
const drawnTexts = () => propsOf(drawWidgetById.mock.lastCall[0].light, 'text');

test.each(Object.entries(USUAL_CONTENT))(
  'the %s widget shows its figures and links',
  (size, { texts, links }) => {
    const tree = buildWidgetTree(androidWidget(sampleFaces('en').usual, WIDGET_SIZES[size]).light);
    expect(propsOf(tree, 'text')).toEqual(texts);
    expect(propsOf(tree, 'clickActionData').map(({ uri }) => uri)).toEqual(links);
  },
);

test.each(LANGUAGES)(
  'every size and state is a tree that Android can draw and read out, in %s',
  (language) => {
    for (const face of Object.values(sampleFaces(language))) {
      for (const extent of Object.values(SAMPLE_SIZES)) {
        for (const tree of Object.values(androidWidget(face, extent)).map(buildWidgetTree)) {
          expect(propsOf(tree, 'text')).toContain(face.total?.amount ?? face.title);
          expect(propsOf(tree, 'text').includes(face.unrated)).toBe(Boolean(face.unrated));
          expect(propsOf(tree, 'accessibilityLabel')).toHaveLength(propsOf(tree, 'clickAction').length);
          // Java's Color.parseColor takes hex only, and a NaN would be written as null.
          expect([...propsOf(tree, 'color'), ...propsOf(tree, 'backgroundColor')].join('')).toMatch(
            /^(#[\dA-F]{6}([\dA-F]{2})?)+$/,
          );
          expect(JSON.stringify(tree)).not.toMatch(/:null|"(width|height|fontSize)":-/);
        }
      }
    }
  },
);

test('a write redraws the placed widget, and a later process draws that day’s entry from storage', async () => {
  const { usual, outdated } = sampleFaces('en');
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => undefined);
  await deviceWidgetHost().write(
    snapshotOf([
      { day: '2027-03-10', face: usual },
      { day: '2027-03-11', face: outdated },
    ]),
  );
  expect(drawnTexts()).toContain('€5,070.85');

  jest.setSystemTime(new Date(2027, 2, 11, 0, 20));
  deviceWidgetHost();
  await register.mock.lastCall[1]()({ ...placed, widgetAction: 'WIDGET_UPDATE' });
  expect(drawnTexts()).toContain('Out of date');
});

test('a snapshot of another version counts as none', async () => {
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => undefined);
  await deviceWidgetHost().write({ version: 0, entries: [] });
  expect(await deviceWidgetHost().read()).toBeNull();
});
