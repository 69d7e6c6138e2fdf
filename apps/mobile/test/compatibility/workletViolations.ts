import path from 'node:path';
import { runInNewContext } from 'node:vm';

import {
  classifyBinding,
  classifyValue,
  isWorkletFactory,
  loadProgram,
  parseProgram,
} from './compiledModules';

const UI_THREAD_GLOBALS = [
  ...runInNewContext('Object.getOwnPropertyNames(globalThis)'),
  ...['arguments', 'global', 'performance', 'requestAnimationFrame', 'setTimeout', 'clearTimeout'],
];

const isScheduler = (node) => /^(scheduleOnRN|runOnJS)$/.test(node.callee?.name ?? '');

/** Returns each worklet's factory call, and the code that the UI thread evaluates. */
export function listWorklets(filePath: string) {
  const worklets = [];
  loadProgram(filePath).traverse({
    CallExpression(factory) {
      if (!isWorkletFactory(factory) || factory.findParent(isWorkletFactory)) return;
      const names = factory.node.arguments[0].properties.map(({ key }) => key.name);
      const [initDataName, ...capturedNames] = names;
      const code = factory.scope.getBinding(initDataName).path.node.init.properties[0].value.value;
      worklets.push({ filePath, factory, capturedNames, code, program: parseProgram(code) });
    },
  });
  return worklets;
}

/** Returns the function in whose run `nodePath` is evaluated. A memo's callback runs at once. */
function getRunningFunction(nodePath) {
  const parent = nodePath.getFunctionParent();
  const isImmediate = /^use(Memo|State)$/.test(parent?.parent.callee?.name ?? '');
  return isImmediate ? getRunningFunction(parent) : parent?.node;
}

function isCapturedEarly(binding, factory) {
  return (
    binding?.path.isVariableDeclarator() &&
    binding.path.node.end > factory.node.start &&
    getRunningFunction(binding.path) === getRunningFunction(factory)
  );
}

function isInvoked({ key, listKey, parent, parentPath }, kind: string) {
  if (key === 'callee' || (key === 'object' && parentPath.key === 'callee')) return true;
  return kind === 'function' && listKey === 'arguments' && !isScheduler(parent);
}

/** Returns true for a callback in a gesture's call chain that includes `.runOnJS(true)`. */
function runsOnJavaScriptThread(factory) {
  let call = factory.parentPath;
  while (call.key === 'object' || call.key === 'callee') call = call.parentPath;
  for (let { node } = call; node?.callee; node = node.callee.object) {
    if (node.callee.property?.name === 'runOnJS') return node.arguments[0].value === true;
  }
  return false;
}

function* checkWorklet({ filePath, factory, capturedNames, program }) {
  const { scope } = program.get('body.0');
  for (const name of capturedNames) {
    const binding = factory.scope.getBinding(name);
    if (isCapturedEarly(binding, factory)) yield `${name} is captured before it is defined`;
  }
  if (runsOnJavaScriptThread(factory)) return;

  for (const name of capturedNames) {
    const kind = classifyBinding(factory.scope.getBinding(name), filePath);
    if (kind !== 'function' && kind !== 'library') continue;
    if (scope.getBinding(name)?.referencePaths.some((reference) => isInvoked(reference, kind))) {
      yield `${name} is not a worklet`;
    }
  }

  const problems = [];
  program.traverse({
    // Captured values are unpacked in the body, after default parameters have been evaluated.
    ReferencedIdentifier(reference) {
      const { name } = reference.node;
      const isBound = reference.scope.getBinding(name) !== undefined;
      if (!isBound && !UI_THREAD_GLOBALS.includes(name)) {
        problems.push(`${name} is undefined on the UI thread`);
      }
    },
    CallExpression(call) {
      if (
        isScheduler(call.node) &&
        classifyValue(call.get('arguments.0'), filePath) === 'function'
      ) {
        problems.push('a function of the UI thread is scheduled on the JavaScript thread');
      }
    },
  });
  yield* problems;
}

/**
 * Handlers reach a worklet as a parameter, so they are recognized by name: an object is a group of
 * handlers if worklets call an `on…` method of each of its names.
 */
function checkHandlerObjects(filePath: string, methodNames: Set<string>) {
  const problems = [];
  loadProgram(filePath).traverse({
    ObjectExpression(object) {
      const properties = object.get('properties').filter(({ node }) => node.key);
      if (properties.length < 2 || object.findParent(isWorkletFactory)) return;
      if (!properties.every(({ node }) => methodNames.has(node.key.name))) return;
      for (const property of properties) {
        const value = property.isObjectMethod() ? property : property.get('value');
        if (classifyValue(value, filePath) !== 'function') continue;
        problems.push(`${property.node.key.name} is not a worklet`);
      }
    },
  });
  return problems;
}

/** Returns what would fail on the UI thread, which Jest and the preview do not have. */
export function findWorkletViolations(filePaths: string[]) {
  const worklets = filePaths.flatMap(listWorklets);
  const methodNames = new Set(
    worklets.flatMap(({ code }) =>
      [...code.matchAll(/\.(on[A-Z]\w+)(\.call|\?\.)?\(/g)].map(([, name]) => name),
    ),
  );
  return filePaths.flatMap((filePath) =>
    [
      ...worklets
        .filter((worklet) => worklet.filePath === filePath)
        .flatMap((worklet) => [...checkWorklet(worklet)]),
      ...checkHandlerObjects(filePath, methodNames),
    ].map((problem) => `${path.basename(filePath)}: ${problem}`),
  );
}
