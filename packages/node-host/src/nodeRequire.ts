import path from 'node:path';

/**
 * Node's own `require`. Jest has no `import.meta`, and its module loader would run the drivers with
 * React Native's globals and export conditions.
 */
export const nodeRequire = process
  .getBuiltinModule('module')
  .createRequire(path.resolve('package.json'));
