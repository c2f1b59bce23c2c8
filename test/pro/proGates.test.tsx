import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { deletions } from '@/services/database/schema/recordState';
import { listProjects } from '@/services/journal/projectQueries';
import { deleteProject } from '@/services/journal/projects';
import { createTestServices } from '@/test/support/createTestServices';
import { buildEntitlement } from '@/test/support/fakes/fakePurchaseService';
import { insertProject, readRecord } from '@/test/support/journalBuilders';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { pressButton, pressControl } from '@/test/support/screenActions';
import { getProjectEditorPath, paths } from '@/utils/routes';

let services;
let project;

beforeEach(async () => {
  services = createTestServices();
  project = await insertProject(services.database);
});

async function completePurchase() {
  await pressButton(/^Buy Pro ·/);
  await pressButton('Continue');
}

function updateEntitlement(entitlement) {
  return act(async () => services.purchaseService.setEntitlement(entitlement));
}

describe('the action that opened Upgrade', () => {
  test('opens the Project Editor after a purchase', async () => {
    await renderApp(services);
    await pressButton('New project, needs Pro');

    await completePurchase();

    expect(screen).toHavePathname(paths.newProject);
  });

  test('leaves no Upgrade screen under the screen that it opens', async () => {
    await renderApp(services);
    await pressButton('New project, needs Pro');
    await completePurchase();

    await act(async () => router.back());

    expect(screen).toHavePathname(paths.projects);
  });

  test('saves the typed project and closes its editor after a purchase', async () => {
    await renderApp(services, paths.newProject);
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Canoe');
    await pressButton('Save');

    await completePurchase();

    expect(await screen.findByLabelText(/^Canoe, 0 entries/)).toBeOnTheScreen();
  });

  test('restores a replaced project after a purchase', async () => {
    await deleteProject(services.database, project.id);
    await services.database.runTransaction(async (transaction) => {
      await transaction.update(deletions).set({ learnedAt: Date.now() - 60_000 });
    });
    await insertProject(services.database, { name: 'Canoe' });
    await renderApp(services, paths.recentlyDeleted);
    await pressButton(/^Restore Desk Lamp/);

    await completePurchase();

    expect(await listProjects(services.database)).toHaveLength(2);
  });

  describe('for a locked theme', () => {
    beforeEach(async () => {
      await renderApp(services, paths.themes);
      await pressControl('radio', 'Sunset, needs Pro');
    });

    test('continues after a restoration', async () => {
      const result = { status: 'subscribed', entitlement: buildEntitlement() };
      services.purchaseService.restorePurchases.mockResolvedValue(result);

      await pressButton('Restore');
      await pressButton('Continue');

      expect(screen.getByLabelText('Sunset')).toBeChecked();
    });

    test('continues when the buyer leaves with the system Back', async () => {
      await pressButton(/^Buy Pro ·/);

      await act(async () => router.back());
      await advanceTime();

      expect(screen.getByLabelText('Sunset')).toBeChecked();
    });

    test('survives a visit to the Privacy Policy', async () => {
      fireEvent.press(screen.getByText('Privacy Policy'));
      expect(screen).toHavePathname(paths.privacy);
      await pressButton('Back');

      await completePurchase();

      expect(screen.getByLabelText('Sunset')).toBeChecked();
    });

    test('is dropped by a dismissal', async () => {
      await pressButton('Close');

      await updateEntitlement(buildEntitlement());

      expect(screen.getByLabelText('Classic')).toBeChecked();
    });
  });
});

test('a double tap on a locked control opens one Upgrade screen', async () => {
  await renderApp(services, paths.themes);
  const lockedTheme = screen.getByLabelText('Sunset, needs Pro');
  fireEvent.press(lockedTheme);
  fireEvent.press(lockedTheme);

  await pressButton('Close');

  expect(screen).toHavePathname(paths.themes);
});

describe('when Pro lapses', () => {
  async function renderLapsedApp(path) {
    await services.settingsStore.updateSettings({ isPro: true, themeId: 'forest' });
    await renderApp(services, path);
    await updateEntitlement(null);
  }

  test('a project beyond the free limit stays editable', async () => {
    const { id } = await insertProject(services.database, { name: 'Canoe' });
    await renderLapsedApp(getProjectEditorPath(id));

    fireEvent.changeText(await screen.findByLabelText('Name'), 'Cedar Canoe');
    await pressButton('Save');

    expect(await readRecord(services.database, 'project', id)).toMatchObject({
      name: 'Cedar Canoe',
    });
  });

  test('New project opens Upgrade', async () => {
    await renderLapsedApp(paths.projects);

    await pressButton('New project, needs Pro');

    expect(screen).toHavePathname('/upgrade');
  });

  test('the theme falls back to Classic', async () => {
    await renderLapsedApp(paths.themes);

    expect(screen.getByLabelText('Classic')).toBeChecked();
  });

  test('the theme returns on renewal', async () => {
    await renderLapsedApp(paths.themes);

    await updateEntitlement(buildEntitlement());

    expect(screen.getByLabelText('Forest')).toBeChecked();
  });

  test('Settings says that the plan has ended', async () => {
    await renderLapsedApp(paths.settings);

    expect(screen.getByText(/^Your Pro plan has ended/)).toBeOnTheScreen();
  });
});
