import { basename } from 'node:path';

import { compact } from 'es-toolkit';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { v4 as generateUuid } from 'uuid';

import { createFormatter } from '@/models/formatter';
import { toLocalDate } from '@/models/localDate';
import { imageEncoder } from '@/platform/photos/imageEncoder';
import { writeStoryId } from '@/platform/widgets/android/widgetFiles';
import { buildWidgetSnapshot } from '@/services/widgets/buildWidgetSnapshot';
import { readWidgetJournal } from '@/services/widgets/readWidgetJournal';

import { buildWidgetInfo, renderAndroidWidget } from './androidHomeScreen';
import { renderIosWidget } from './iosHomeScreen';

// Loaded after the two modules above have replaced the libraries' native modules.
const { publishIosSnapshot } = jest.requireActual('@/platform/widgets/ios/publishIosSnapshot');
const { publishAndroidSnapshot } = jest.requireActual(
  '@/platform/widgets/android/publishAndroidSnapshot',
);

export const isIos = Platform.OS === 'ios';

export const widgetDirectory = new Directory(Paths.document, isIos ? 'appGroup' : 'widgets');

/** Jest turns a bundled file into `{ testUri }`. An encoded file contains its source URI. */
function mockImageDecoding() {
  jest.spyOn(Asset, 'fromModule').mockImplementation(({ testUri = '' }) => {
    const name = basename(testUri);
    return new Asset({ name, type: 'jpg', hash: name, uri: testUri });
  });
  jest.spyOn(imageEncoder, 'encodeJpeg').mockImplementation(async (sourceUri) => {
    const file = new File(Paths.cache, generateUuid());
    file.write(sourceUri);
    return { uri: file.uri };
  });
}

beforeEach(() => {
  mockImageDecoding();
  if (widgetDirectory.exists) widgetDirectory.delete();
  widgetDirectory.create();
});

/** Publishes the journal through the real code of the platform under test. */
export async function publishWidgets(services) {
  const settings = services.settingsStore.getSettings();
  const journal = await readWidgetJournal(services, settings.lastProjectId);
  const today = toLocalDate(Date.now());
  const formatter = createFormatter({ locale: 'en-US', uses24HourClock: null, today });
  const publishSnapshot = isIos ? publishIosSnapshot : publishAndroidSnapshot;
  await publishSnapshot(
    buildWidgetSnapshot({ journal, settings, formatter, urlScheme: 'benchlight' }),
  );
}

export async function selectWidgetStory({ settingsStore }, storyId) {
  if (isIos) await settingsStore.updateSettings({ widgetStoryId: storyId });
  else await writeStoryId(buildWidgetInfo('StoryProgress').widgetId, storyId);
}

function listNodes(node) {
  const children = compact([node.children ?? node.props.children].flat());
  return [node, ...children.flatMap(listNodes)];
}

export function findModifier({ props }, type) {
  return props.modifiers?.find((modifier) => modifier.$type === type);
}

function getUrl(node) {
  return (
    node.props.clickActionData?.uri ??
    node.props.destination ??
    findModifier(node, 'widgetURL')?.url
  );
}

/** Reads a tree of either platform, in the form that the native renderer receives. */
export function inspectWidget(tree) {
  const nodes = listNodes(tree);
  return {
    nodes,
    json: JSON.stringify(tree),
    texts: compact(
      nodes.map((node) =>
        findModifier(node, 'textCase') ? node.props.text.toUpperCase() : node.props.text,
      ),
    ),
    urls: compact(nodes.map(getUrl)),
    images: compact(
      nodes.map(({ props }) => props.uiImage ?? props.image?.uri.testUri ?? props.image?.uri),
    ),
  };
}

export async function renderWidget(name, options = {}) {
  const render = isIos ? renderIosWidget : renderAndroidWidget;
  const family = name === 'RecentEntries' ? 'medium' : 'small';
  return inspectWidget(await render(name, { family, colorScheme: 'light', ...options }));
}

export async function publishAndRender(services, name, options) {
  await publishWidgets(services);
  return renderWidget(name, options);
}
