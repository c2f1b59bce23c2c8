import { readFileSync } from 'node:fs';

import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';

import { imageEncoder } from '@/platform/photos/imageEncoder';
import { createTestServices } from '@/test/support/createTestServices';

import {
  buildWidgetInfo,
  getAndroidDrawing,
  getAndroidEntryPoints,
} from './support/androidHomeScreen';
import { createWidgetJournal } from './support/createWidgetJournal';
import {
  findModifier,
  inspectWidget,
  isIos,
  publishAndRender,
  publishWidgets,
  renderWidget,
  selectWidgetStory,
  widgetDirectory,
} from './support/homeScreen';
import { getIosTimelines } from './support/iosHomeScreen';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.useFakeTimers();

if (isIos) {
  test('the timeline holds no null or undefined, which a property list rejects', async () => {
    const { services, story, addEntry } = await createWidgetJournal();
    await addEntry({ storyIds: [] });
    await selectWidgetStory(services, story.id);

    await publishWidgets(services);

    expect(JSON.stringify(getIosTimelines(), (_key, value) => value ?? null)).not.toContain('null');
  });

  test('the layout renders WidgetKit’s placeholder, which has no props', async () => {
    const { nodes } = await publishAndRender(createTestServices(), 'QuickEntry', { props: {} });

    expect(findModifier(nodes[0], 'containerBackground')).toBeDefined();
  });

  test('a tinted Home Screen gets no still', async () => {
    const { services } = await createWidgetJournal({ isPro: true, themeId: 'sunset' });

    const { images } = await publishAndRender(services, 'QuickEntry', {
      widgetRenderingMode: 'accented',
    });

    expect(images).toEqual([]);
  });

  test('a photo that cannot be copied is reported after the text is updated', async () => {
    const { services, addEntry } = await createWidgetJournal();
    await addEntry({ text: 'Unreadable photo', photoCount: 1 });
    imageEncoder.encodeJpeg.mockRejectedValue(new Error('Cannot decode'));

    await expect(publishWidgets(services)).rejects.toThrow('Cannot decode');

    expect((await renderWidget('RecentEntries')).texts).toContain('Unreadable photo');
  });
} else {
  const { AndroidWidget } = jest.requireMock(
    'react-native-android-widget/lib/commonjs/AndroidWidget',
  );
  const storyWidget = buildWidgetInfo('StoryProgress');

  beforeEach(() => AndroidWidget.finishWidgetConfiguration.mockClear());

  function openConfigurationScreen() {
    const { ConfigurationScreen } = getAndroidEntryPoints();
    render(<ConfigurationScreen widgetInfo={storyWidget} />);
  }

  test('a widget added before the first launch opens the app', async () => {
    const { json } = await renderWidget('RecentEntries');

    expect(json).toContain('OPEN_APP');
  });

  test('publishing redraws the widgets on the home screen', async () => {
    const { services, addEntry } = await createWidgetJournal();
    await addEntry({ text: 'Just saved' });

    await publishWidgets(services);

    expect(inspectWidget(getAndroidDrawing('RecentEntries')).texts).toContain('Just saved');
  });

  test('a short widget shows only the rows that fit', async () => {
    const { services, addEntry } = await createWidgetJournal();
    for (const text of ['Sketch', 'Base', 'Cord']) await addEntry({ text });

    const { urls } = await publishAndRender(services, 'RecentEntries', { height: 110 });

    expect(urls).toHaveLength(2);
  });

  test('the build bundles every font of Story Progress', async () => {
    const { services, story, addEntry } = await createWidgetJournal();
    await addEntry({ storyIds: [story.id] });
    await selectWidgetStory(services, story.id);
    const pluginSource = readFileSync('plugins/withWidgets.js', 'utf8');

    const { nodes } = await publishAndRender(services, 'StoryProgress');

    const fontFamilies = nodes.flatMap(({ props }) => props.fontFamily ?? []);
    expect(fontFamilies).toContain('CormorantInfant_600SemiBold');
    expect(fontFamilies.filter((family) => !pluginSource.includes(`/${family}.ttf`))).toEqual([]);
  });

  test('choosing a story in the configuration screen draws it and places the widget', async () => {
    await publishWidgets((await createWidgetJournal()).services);
    openConfigurationScreen();

    fireEvent.press(await screen.findByRole('radio', { name: /^Wiring/ }));

    await waitFor(() =>
      expect(AndroidWidget.finishWidgetConfiguration).toHaveBeenLastCalledWith(
        storyWidget.widgetId,
        'ok',
      ),
    );
    expect(inspectWidget(getAndroidDrawing('StoryProgress')).texts).toContain('WIRING');
  });

  test('the configuration screen cancels the widget when there is no story', async () => {
    openConfigurationScreen();
    await screen.findByText('No stories yet');

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(AndroidWidget.finishWidgetConfiguration).toHaveBeenLastCalledWith(
      storyWidget.widgetId,
      'cancel',
    );
  });

  test('a double tap on a story finishes the configuration activity once', async () => {
    await publishWidgets((await createWidgetJournal()).services);
    openConfigurationScreen();
    const storyRow = await screen.findByRole('radio', { name: /^Wiring/ });

    fireEvent.press(storyRow);
    fireEvent.press(storyRow);
    await act(() => jest.advanceTimersByTimeAsync(50));

    expect(AndroidWidget.finishWidgetConfiguration).toHaveBeenCalledTimes(1);
  });

  test('Back cancels the configuration screen although the app also handles Back', async () => {
    const appSubscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    openConfigurationScreen();
    await screen.findByText('No stories yet');

    DeviceEventEmitter.emit('hardwareBackPress');
    appSubscription.remove();

    expect(AndroidWidget.finishWidgetConfiguration).toHaveBeenCalledWith(
      storyWidget.widgetId,
      'cancel',
    );
  });

  test('removing a widget deletes its choice of story', async () => {
    await selectWidgetStory(createTestServices(), 'story-id');

    await getAndroidEntryPoints().runHeadlessTask({
      ...storyWidget,
      widgetAction: 'WIDGET_DELETED',
    });

    expect(widgetDirectory.list()).toEqual([]);
  });
}
