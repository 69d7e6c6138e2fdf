const { format } = require('node:util');

const initializeCanvasKit = require('canvaskit-wasm/full');

const ReactNativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

/** Jest loads this module once per worker process, so its test files share one instance. */
let canvasKit;

module.exports = class ScreenTestEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    canvasKit ??= await initializeCanvasKit();
    this.global.CanvasKit = canvasKit;
    this.global.requireOutsideSandbox = require;
    this.timers = [];
    for (const name of ['setTimeout', 'setInterval']) {
      this.global[name] = (...args) => {
        const timer = globalThis[name](...args);
        this.timers.push(timer);
        return timer;
      };
    }
  }

  /** The timers of a terminated app would otherwise keep the worker alive. */
  async teardown() {
    this.timers.splice(0).forEach(clearTimeout);
    await super.teardown();
  }

  /** The app logs expected failures as warnings, so they are shown only if the test fails. */
  handleTestEvent({ name, test }) {
    const { console } = this.global;
    if (name === 'test_start') {
      this.warnings = [];
      console.warn = (...args) => this.warnings.push(format(...args));
      console.error = (...args) => test.errors.push(new Error(`console.error: ${format(...args)}`));
    }
    if (name === 'test_done' && test.errors.length > 0 && this.warnings.length > 0) {
      test.errors.push(`Warnings logged during the test:\n${this.warnings.join('\n')}`);
    }
  }
};
