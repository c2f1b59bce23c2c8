import { act, fireEvent, render, screen } from 'expo-router/testing-library';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { StatusBar, useColorScheme } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { ThemeScope } from '@/components/themes/ThemeScope';
import { AppText } from '@/components/ui/AppText';
import { palettes } from '@/constants/palettes';
import { durations } from '@/constants/theme';
import { createSettingsStore } from '@/services/settings/settingsStore';
import { createProTestServices, createTestServices } from '@/test/support/createTestServices';
import { createMemoryStorage } from '@/test/support/fakes/memoryStorage';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { paths } from '@/utils/routes';

import { getBackgroundLayers, getBackgroundPaletteIds } from './sceneInspection';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

async function renderProThemes(overrides = {}) {
  const services = await createProTestServices(overrides);
  await renderApp(services, paths.themes);
  return services;
}

async function selectTheme(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime(0);
}

beforeEach(() => jest.mocked(useColorScheme).mockReturnValue('light'));

describe('the Themes screen', () => {
  test('opens from the Theme row of Settings', async () => {
    await renderApp(createTestServices(), paths.settings);

    fireEvent.press(screen.getByRole('button', { name: 'Theme, Classic' }));
    await advanceTime();

    expect(screen.getAllByRole('radio')).toHaveLength(7);
  });

  test('says why the scenes are still', async () => {
    const { deviceStatus } = await renderProThemes();

    act(() => deviceStatus.setState({ isLowPower: true }));

    expect(screen.getByText(/while your device is saving power/)).toBeOnTheScreen();
  });

  test('applies the palette of the selected theme', async () => {
    await renderProThemes();

    await selectTheme('Forest');

    expect(screen.getByRole('radio', { name: 'Forest' })).toBeChecked();
    expect(screen.getByText('Animated themes')).toHaveStyle({ color: palettes.forest.accent });
  });
});

describe('the cross-fade', () => {
  test('fades the previous background above the new one', async () => {
    await renderProThemes();

    await selectTheme('Forest');
    await advanceTime(durations.long / 2);

    expect(getBackgroundPaletteIds()).toEqual(['forest', 'classicLight']);
    const { opacity } = getAnimatedStyle(getBackgroundLayers()[1]);
    expect(opacity).toBeGreaterThan(0.2);
    expect(opacity).toBeLessThan(0.8);
  });

  test('leaves only the last of several quickly selected themes', async () => {
    await renderProThemes();

    await selectTheme('Forest');
    await selectTheme('Sunset');
    await selectTheme('Forest');
    await advanceTime(durations.long);

    expect(getBackgroundPaletteIds()).toEqual(['forest']);
  });
});

describe('the free tier', () => {
  test('opens Upgrade for a locked theme and keeps Classic', async () => {
    const services = createTestServices();
    const app = await renderApp(services, paths.themes);

    await selectTheme('Sunset, needs Pro');

    expect(app.getPathnameWithParams()).toBe('/upgrade?themeId=sunset');
    expect(services.settingsStore.getSettings().themeId).toBe('classic');
  });

  test('opens Upgrade from Unlock all themes', async () => {
    const app = await renderApp(createTestServices(), paths.themes);

    fireEvent.press(screen.getByRole('button', { name: 'Unlock all themes' }));
    await advanceTime();

    expect(app.getPathname()).toBe('/upgrade');
  });

  test('falls back to Classic when Pro lapses', async () => {
    const { settingsStore } = await renderProThemes();
    await selectTheme('Forest');

    await act(() => settingsStore.updateSettings({ isPro: false }));

    expect(screen.getByRole('radio', { name: 'Classic' })).toBeChecked();
  });
});

describe('a cold start', () => {
  test('shows no theme until the settings have loaded', async () => {
    const pendingStorage = { ...createMemoryStorage(), getItem: () => new Promise<null>(() => {}) };

    await renderApp(
      createTestServices({ settingsStore: createSettingsStore(pendingStorage, 'settings') }),
    );

    expect(getBackgroundPaletteIds()).toEqual([]);
  });

  test('opens in the theme of the previous launch, with no fade', async () => {
    const storage = createMemoryStorage();
    await renderProThemes({ settingsStore: createSettingsStore(storage, 'settings') });
    await selectTheme('Ocean Deep');
    screen.unmount();

    await renderApp(
      createTestServices({ settingsStore: createSettingsStore(storage, 'settings') }),
    );

    expect(getBackgroundPaletteIds()).toEqual(['oceanDeep']);
  });
});

describe('the system appearance', () => {
  test.each([
    ['light', 'classicLight'],
    ['dark', 'classicDark'],
  ] as const)('%s gives Classic the palette %s', async (colorScheme, expectedPaletteId) => {
    jest.mocked(useColorScheme).mockReturnValue(colorScheme);

    await renderProThemes();

    expect(getBackgroundPaletteIds()).toEqual([expectedPaletteId]);
  });

  test('is overridden with dark in an animated theme', async () => {
    const nativeAppearance = { setColorScheme: jest.fn() };
    await renderProThemes({ nativeAppearance });

    await selectTheme('Rainbow');

    expect(nativeAppearance.setColorScheme).toHaveBeenLastCalledWith('dark');
  });

  test('follows the device again after a return to Classic', async () => {
    const nativeAppearance = { setColorScheme: jest.fn() };
    await renderProThemes({ nativeAppearance });
    await selectTheme('Rainbow');

    await selectTheme('Classic');

    expect(nativeAppearance.setColorScheme).toHaveBeenLastCalledWith('unspecified');
  });

  test('does not show Classic while the dark override is still reported', async () => {
    await renderProThemes();
    jest.mocked(useColorScheme).mockReturnValue('dark');
    await selectTheme('Rainbow');
    await advanceTime(durations.long);

    await selectTheme('Classic');

    expect(getBackgroundPaletteIds()).toEqual(['rainbow']);
  });

  test('returns to Classic on a dark device, which emits no appearance event', async () => {
    jest.mocked(useColorScheme).mockReturnValue('dark');
    await renderProThemes();
    await selectTheme('Rainbow');

    await selectTheme('Classic');
    await advanceTime(durations.long);

    expect(getBackgroundPaletteIds()[0]).toBe('classicDark');
  });

  test('has light status bar content in an animated theme on a light device', async () => {
    await renderProThemes();

    await selectTheme('Rainbow');

    expect(screen.UNSAFE_getAllByType(StatusBar).at(-1).props.barStyle).toBe('light-content');
  });

  test('has the background color of the theme', async () => {
    await renderProThemes();

    await selectTheme('Rainbow');

    expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(palettes.rainbow.background);
  });
});

test('a nested ThemeScope changes the theme of its subtree only', () => {
  render(
    <ThemeScope themeId="classic">
      <AppText>Outer</AppText>
      <ThemeScope themeId="sunset">
        <AppText>Inner</AppText>
      </ThemeScope>
    </ThemeScope>,
  );

  expect(screen.getByText('Outer')).toHaveStyle({ color: palettes.classicLight.textPrimary });
  expect(screen.getByText('Inner')).toHaveStyle({ color: palettes.sunset.textPrimary });
});
