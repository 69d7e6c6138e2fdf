/** Loads the engine, or reports why it cannot run. Compiled for the oldest Android WebView. */
import type { ErrorCode } from '@paperdesk/contracts';

import { sendMessage } from './bridge';

function reportFatalError(code: ErrorCode, message: string): void {
  sendMessage({ type: 'fatalError', error: { code, message } });
}

function loadEngine(): void {
  // ES2023 is the newest library that the engine uses: Chrome 110 and Safari 16.
  if (!('toSorted' in Array.prototype)) {
    return reportFatalError('webview_outdated', `no ES2023 support in ${navigator.userAgent}`);
  }
  // Lockdown Mode on iOS removes WebAssembly.
  if (typeof WebAssembly === 'undefined') {
    return reportFatalError('webassembly_unavailable', 'WebAssembly is undefined');
  }
  window.addEventListener('error', (event) => reportFatalError('internal_error', event.message));
  window.addEventListener('unhandledrejection', (event) =>
    reportFatalError('internal_error', String(event.reason)),
  );
  const script = document.createElement('script');
  script.src = 'engine.js';
  script.onerror = () => reportFatalError('internal_error', 'engine.js failed to load');
  document.head.appendChild(script);
}

window.addEventListener('load', loadEngine);
