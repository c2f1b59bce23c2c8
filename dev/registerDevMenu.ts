import { reloadAppAsync } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';

import { DEV_OPTION_VALUES, devOptions } from './devOptions';
import { SCENARIO_NAMES, storeScenarioName } from './scenarios';

export function registerDevMenu(): Promise<void> {
  const scenarioItems = SCENARIO_NAMES.map((scenarioName) => ({
    name: `scenario: ${scenarioName}`,
    callback: () => void storeScenarioName(scenarioName).then(() => reloadAppAsync()),
  }));
  const optionItems = Object.entries(DEV_OPTION_VALUES).flatMap(([name, values]) =>
    values.map((value) => ({
      name: `${name}: ${value}`,
      callback: () => devOptions.setState({ [name]: value }),
    })),
  );
  return registerDevMenuItems([...scenarioItems, ...optionItems]);
}
