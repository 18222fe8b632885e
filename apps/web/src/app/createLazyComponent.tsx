import { lazy, useState, type ComponentType } from 'react';

/** Like React.lazy, but a preloaded component renders without suspending, which would delay it by up to 300 ms. */
export function createLazyComponent(importComponent: () => Promise<ComponentType>) {
  let LoadedComponent: ComponentType | undefined;

  async function loadComponent() {
    LoadedComponent = await importComponent();
    return { default: LoadedComponent };
  }

  const SuspendingComponent = lazy(loadComponent);

  function LazyComponent() {
    const [Component] = useState(() => LoadedComponent ?? SuspendingComponent);
    return <Component />;
  }

  // A failed import is reported by the ErrorBoundary when the component renders.
  return Object.assign(LazyComponent, { preloadComponent: () => void loadComponent().catch(() => undefined) });
}
