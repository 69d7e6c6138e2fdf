import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseSync, traverse } from '@babel/core';

import { compileForPhone, PACKAGES_DIRECTORY } from './compileForPhone';

/** Their exports are worklets or native host functions. */
const UI_THREAD_LIBRARIES = /^(react-native-(reanimated|worklets)|@shopify\/react-native-skia)$/;

const programsByPath = new Map();

export function parseProgram(code: string) {
  let program;
  traverse(parseSync(code, { configFile: false }), {
    Program(programPath) {
      program = programPath;
      programPath.skip();
    },
  });
  return program;
}

/** Returns the syntax tree of Babel's output for `filePath`. */
export function loadProgram(filePath: string) {
  if (!programsByPath.has(filePath)) {
    const code = compileForPhone(readFileSync(filePath, 'utf8'), filePath);
    programsByPath.set(filePath, parseProgram(code));
  }
  return programsByPath.get(filePath);
}

/** The worklets plugin replaces each worklet with a call that receives its captured values. */
export function isWorkletFactory(nodePath) {
  return nodePath.isCallExpression() && /Factory$/.test(nodePath.node.callee.id?.name ?? '');
}

function classifyImport(specifier: string, name: string, importerPath: string) {
  if (UI_THREAD_LIBRARIES.test(specifier)) return 'worklet';
  if (!/^(\.|@paperdesk\/)/.test(specifier)) return 'library';
  const basePath = specifier.startsWith('.')
    ? path.resolve(path.dirname(importerPath), specifier)
    : path.join(PACKAGES_DIRECTORY, path.basename(specifier), 'src/index');
  const filePath = [`${basePath}.ts`, `${basePath}.tsx`].find(existsSync);
  const program = loadProgram(filePath);
  const binding = program.scope.getBinding(name);
  if (binding) return classifyBinding(binding, filePath);
  for (const { type, source } of program.node.body) {
    const kind =
      type.startsWith('Export') && source && classifyImport(source.value, name, filePath);
    if (kind) return kind;
  }
}

export function classifyValue(value, filePath: string) {
  if (isWorkletFactory(value)) return 'worklet';
  if (value.isFunction() || value.isClass()) return 'function';
  if (value.isIdentifier())
    return classifyBinding(value.scope.getBinding(value.node.name), filePath);
  const calleeName = value.node?.callee?.name;
  if (calleeName === 'useCallback') return classifyValue(value.get('arguments.0'), filePath);
  return calleeName === 'useEffectEvent' ? 'function' : 'unknown';
}

/** Returns `worklet`, `function` (not a worklet), `library` (any other import) or `unknown`. */
export function classifyBinding(binding, filePath: string) {
  const declaration = binding?.path;
  if (declaration === undefined) return 'unknown';
  if (binding.kind === 'module') {
    const { node, parent } = declaration;
    return classifyImport(parent.source.value, node.imported?.name, filePath);
  }
  if (declaration.isFunction() || declaration.isClass()) return 'function';
  if (!declaration.isVariableDeclarator()) return 'unknown';
  const { id, init } = declaration.node;
  if (id.type === 'Identifier') return classifyValue(declaration.get('init'), filePath);
  const isStateHook = /^use(State|Reducer)$/.test(init?.callee?.name ?? '');
  return isStateHook && id.elements?.[1] === binding.identifier ? 'function' : 'unknown';
}
