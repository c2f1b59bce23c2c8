import AsyncStorage from '@react-native-async-storage/async-storage';
import { range } from 'es-toolkit';

import type { PhotoDirectory } from '@/services/photos/photoStorage';
import type { Services } from '@/services/services';

import { getLaunchParameter } from './devOptions';
import { copySamplePhotos } from './sample/copySamplePhotos';
import { generateLargeProject } from './sample/generateLargeProject';
import { insertSampleProjects } from './sample/insertSampleProjects';
import { lampProject } from './sample/lampProject';
import { otherProjects } from './sample/otherProjects';
import type { SampleProject } from './sample/sampleProject';

export const SCENARIO_NAMES = [
  'sample',
  'empty',
  'free',
  'large',
  'small',
  'manyProjects',
  'longNotes',
] as const;
export type ScenarioName = (typeof SCENARIO_NAMES)[number];

const SCENARIO_KEY = 'scenario';

interface Scenario {
  isPro: boolean;
  getProjects: () => SampleProject[];
}

export const SCENARIOS: Record<ScenarioName, Scenario> = {
  sample: { isPro: true, getProjects: () => [lampProject, ...otherProjects] },
  empty: { isPro: false, getProjects: () => [] },
  free: { isPro: false, getProjects: () => [{ ...lampProject, obstacles: [] }] },
  large: {
    isPro: true,
    getProjects: () => [generateLargeProject({ entryCount: 20_000, photoEntryCount: 40 })],
  },
  small: {
    isPro: true,
    getProjects: () => [
      generateLargeProject({ entryCount: 20, photoEntryCount: 8, storyCount: 8 }),
    ],
  },
  manyProjects: {
    isPro: true,
    getProjects: () =>
      range(1, 501).map((projectNumber) =>
        generateLargeProject({
          name: `Commission ${projectNumber}`,
          entryCount: 4,
          photoEntryCount: 0,
          storyCount: 2,
        }),
      ),
  },
  longNotes: {
    isPro: true,
    getProjects: () => [
      generateLargeProject({ entryCount: 100, photoEntryCount: 0, paragraphCount: 165 }),
    ],
  },
};

export function storeScenarioName(scenarioName: ScenarioName): Promise<void> {
  return AsyncStorage.setItem(SCENARIO_KEY, scenarioName);
}

/** Returns the scenario that the URL names, or else the previous one. */
export async function selectScenario(): Promise<ScenarioName> {
  const requestedName = getLaunchParameter('scenario', SCENARIO_NAMES);
  if (requestedName) await storeScenarioName(requestedName);
  const storedName = await AsyncStorage.getItem(SCENARIO_KEY);
  return SCENARIO_NAMES.find((name) => name === storedName) ?? 'sample';
}

/** Fills the scenario's journal on its first launch. Later launches keep what is there. */
export async function seedScenario(
  scenarioName: ScenarioName,
  { database, settingsStore }: Services,
  photoDirectory: PhotoDirectory,
): Promise<void> {
  const seededKey = `${scenarioName}.isSeeded`;
  if (await AsyncStorage.getItem(seededKey)) return;

  const { isPro, getProjects } = SCENARIOS[scenarioName];
  const photoFiles = await insertSampleProjects(database, getProjects());
  await copySamplePhotos(photoDirectory, photoFiles);
  await settingsStore.updateSettings({ isPro });
  await AsyncStorage.setItem(seededKey, 'true');
}
