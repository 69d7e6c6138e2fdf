/** The entry point of a child process that sends itself SIGKILL at one step of a scenario. */
import { runScenario } from './scenario';
import { scenarios } from './scenarios/allScenarios';

const { scenarioName, directory, fault } = JSON.parse(process.argv[2]);
const scenario = scenarios.find(({ name }) => name === scenarioName);

void runScenario(scenario, directory, fault, () => process.kill(process.pid, 'SIGKILL'));
