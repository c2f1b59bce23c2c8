import { getSampleId } from '@/dev/sample/sampleProject';
import {
  getEntryEditorPath,
  getEntryPath,
  getProjectEditorPath,
  getProjectPath,
  getSearchPath,
  getStoryPath,
  getUpgradePath,
  paths,
} from '@/utils/routes';

import { getButton, openSheet, pressButton } from './controls';
import { getNote } from './editor';
import { expect, navigateTo, openApp, setDevOptions, test } from './preview';
import { DINGHY_NAME, LAMP_NAME, LONGEST_OBSTACLE_TITLE } from './sampleNames';

const RECORD_NAMES = {
  sample: { project: LAMP_NAME, story: 'Wiring', entry: 'Dimmer, solved' },
  large: {
    project: DINGHY_NAME,
    story: 'Frame 40: lofting, steaming and riveting',
    entry: 'Workshop log 20000',
  },
};

function selectTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

async function visitSheet(page, buttonName, visitScreen) {
  await openSheet(page, buttonName);
  await visitScreen();
  await getButton(page.getByRole('dialog'), /^(Close|Done)$/)
    .first()
    .click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function tourHome(page, visitScreen) {
  await visitScreen('projects');
  await selectTab(page, 'Stories');
  await page.getByRole('heading', { name: 'Recent' }).waitFor();
  await visitScreen('stories');
  await selectTab(page, 'Calendar');
  await page.getByText('Entries per day').waitFor();
  await visitScreen('calendar');
  await visitSheet(page, /^November/, () => visitScreen('month'));
  await visitSheet(page, 'All projects', () => visitScreen('project-picker'));
}

async function tourProject(page, visitScreen) {
  await page
    .getByRole('heading', { name: /Day \S+$/ })
    .first()
    .waitFor();
  await visitScreen('timeline');
  await visitSheet(page, 'Project menu', () => visitScreen('project-menu'));
  await selectTab(page, 'Cards');
  await page.getByRole('slider').waitFor();
  await visitScreen('cards');
  await selectTab(page, 'Stories');
  await visitScreen('project-stories');
  await selectTab(page, 'Obstacles');
  await openSheet(page, 'Add obstacle');
  await page.getByRole('textbox', { name: 'What’s in the way?' }).fill(LONGEST_OBSTACLE_TITLE);
  await visitScreen('obstacle-editor');
  await pressButton(page, 'Add obstacle');
  await expect(page.getByRole('dialog')).toBeHidden();
  await visitScreen('obstacles');
  await visitSheet(page, /^The garboard/, () => visitScreen('obstacle'));
}

async function tourStory(page, visitScreen) {
  await getButton(page, 'Edit story').waitFor();
  await visitScreen('story');
  await visitSheet(page, 'Edit story', () => visitScreen('story-editor'));
  await visitSheet(page, 'AI summary', async () => {
    await getButton(page, 'Allow and summarise').waitFor();
    await visitScreen('summary-consent');
    await pressButton(page, 'Allow and summarise');
    await getButton(page, 'Regenerate').waitFor();
    await visitScreen('summary');
  });
}

async function tourEntry(page, visitScreen) {
  await getButton(page, 'Photo 1 of 4').waitFor();
  await visitScreen('entry');
  await pressButton(page, 'Photo 1 of 4');
  await visitScreen('photo-viewer');
  await page.goBack();
}

async function tourEntryEditor(page, visitScreen) {
  await getNote(page).waitFor();
  await visitScreen('entry-editor');
  await visitSheet(page, 'Add a story', () => visitScreen('story-picker'));
  await visitSheet(page, /obstacle/i, () => visitScreen('obstacle-picker'));
}

async function tourSearch(page, visitScreen) {
  await page.getByRole('searchbox').fill('brass');
  await getButton(page, /brass/i).first().waitFor();
  await visitScreen('search');
}

async function tourSettings(page, visitScreen) {
  await visitScreen('settings');
  await visitSheet(page, /^Turn on sync,/, () => visitScreen('sync'));
}

async function tourUpgrade(page, visitScreen) {
  await page.getByRole('radio').first().waitFor();
  await visitScreen('upgrade');
}

async function tourDeletion(page, visitScreen) {
  await openSheet(page, 'Delete entry');
  await visitScreen('confirmation');
  await pressButton(page, 'Delete');
  await getButton(page, 'Undo').waitFor();
  await navigateTo(page, paths.recentlyDeleted);
  await page.getByText('30 days left').waitFor();
  await visitScreen('recently-deleted');
}

/**
 * Opens the app with the `options` of `openApp`, then shows every screen and main sheet in turn
 * and awaits `visitScreen(screenName)` on each. `options.scenario` is `sample` or `large`.
 */
export async function tourScreens(page, options, visitScreen) {
  const { project, story, entry } = RECORD_NAMES[options.scenario];
  const entryId = getSampleId(project, entry);

  async function tourRoute(path, tourContent) {
    await navigateTo(page, path);
    await tourContent(page, visitScreen);
    await page.goBack();
  }

  test.slow();
  // The sample dates are relative to today, so a date in November fills the calendar.
  await page.clock.install({ time: new Date(2026, 10, 14, 21) });
  await openApp(page, paths.projects, options);
  await page.getByText(project).first().waitFor();
  await tourHome(page, visitScreen);
  await tourRoute(getProjectPath(getSampleId(project)), tourProject);
  await tourRoute(getProjectEditorPath(getSampleId(project)), () => visitScreen('project-editor'));
  await tourRoute(getStoryPath(getSampleId(project, story)), tourStory);
  await tourRoute(getEntryPath(entryId), tourEntry);
  await tourRoute(getEntryEditorPath(entryId), tourEntryEditor);
  await tourRoute(getSearchPath(), tourSearch);
  await tourRoute(paths.settings, tourSettings);
  await tourRoute(paths.themes, () => visitScreen('themes'));
  await tourRoute(paths.widgets, () => visitScreen('widgets'));
  await tourRoute(paths.privacy, () => visitScreen('privacy'));
  await setDevOptions(page, { store: 'lapsed' });
  await tourRoute(getUpgradePath(), tourUpgrade);
  await tourRoute(getEntryPath(entryId), tourDeletion);
}
