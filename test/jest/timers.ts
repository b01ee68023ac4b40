// Nothing shuts the app down, so the timers of its caches, notes and retries would outlive a test file.
const started = new Set<NodeJS.Timeout>();

for (const name of ['setTimeout', 'setInterval'] as const) {
  const start = globalThis[name];
  globalThis[name] = Object.assign((...values: Parameters<typeof start>) => {
    // One that starts as the forge is being stopped is not cleared, and must not hold the process either.
    const timer = start(...values).unref();
    started.add(timer);
    return timer;
  }, start);
}

afterAll(() => started.forEach((timer) => clearTimeout(timer)));
