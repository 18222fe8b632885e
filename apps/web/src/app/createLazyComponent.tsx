import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

/** Like React.lazy, but without Suspense, which keeps its fallback on screen for at least 300 ms. */
export function createLazyComponent(importComponent: () => Promise<ComponentType>) {
  let LoadedComponent: ComponentType | undefined;

  async function loadComponent(): Promise<ComponentType> {
    return (LoadedComponent ??= await importComponent());
  }

  function LazyComponent({ fallback }: { fallback?: ReactNode }) {
    const [{ Component, error }, setResult] = useState<{ Component?: ComponentType; error?: Error }>({
      Component: LoadedComponent,
    });
    useEffect(() => {
      if (Component) return;
      loadComponent().then(
        (Component) => setResult({ Component }),
        (cause: unknown) => setResult({ error: new Error('importComponent failed', { cause }) }),
      );
    }, [Component]);
    if (error) throw error;
    return Component ? <Component /> : fallback;
  }

  // A failed import is reported by the ErrorBoundary when the component renders.
  return Object.assign(LazyComponent, { preloadComponent: () => void loadComponent().catch(() => undefined) });
}
