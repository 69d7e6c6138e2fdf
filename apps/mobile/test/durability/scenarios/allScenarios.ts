import { documentScenarios } from './documentScenarios';
import { editScenarios } from './editScenarios';
import { exportScenarios } from './exportScenarios';
import { photoScenarios } from './photoScenarios';
import { startupScenarios } from './startupScenarios';

export const scenarios = [
  ...documentScenarios,
  ...editScenarios,
  ...exportScenarios,
  ...photoScenarios,
  ...startupScenarios,
];
