const loadedBundles = new Map<string, Promise<unknown>>();

function runScript(bundleName: string): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = `${bundleName}.js`;
    script.onload = () => resolve(Reflect.get(window, bundleName));
    script.onerror = () => {
      loadedBundles.delete(bundleName);
      reject(new Error(`${bundleName}.js failed to load`));
    };
    document.head.appendChild(script);
  });
}

/**
 * Loads an entry of `bundleList` once and returns its exports. `import()` is not an option, because
 * a WebView refuses module scripts on a `file:` origin.
 */
export function loadBundle<Exports>(bundleName: string): Promise<Exports> {
  const bundleExports = loadedBundles.get(bundleName) ?? runScript(bundleName);
  loadedBundles.set(bundleName, bundleExports);
  return bundleExports as Promise<Exports>;
}
