import { prepareInput } from '../input/prepareInput';
import { defineThreadTask } from '../threads/threadTask';

export default defineThreadTask(prepareInput);
