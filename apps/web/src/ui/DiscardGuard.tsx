import { useEffect, useState } from 'react';
import { useLocation } from 'wouter';
import { DiscardDialog } from './Dialog';

/** While mounted, asks before a link, a reload or closing the tab leaves the page. */
export function DiscardGuard() {
  const [, navigate] = useLocation();
  const [targetPath, setTargetPath] = useState<string | null>(null);

  useEffect(() => {
    function interceptLink(event: MouseEvent): void {
      const link = event.target instanceof Element ? event.target.closest('a') : null;
      // With a modifier key, the link opens in another tab or window.
      if (!link || event.ctrlKey || event.metaKey || event.shiftKey) return;
      event.preventDefault();
      setTargetPath(link.pathname + link.search);
    }

    const controller = new AbortController();
    const options = { capture: true, signal: controller.signal };
    window.addEventListener('click', interceptLink, options);
    window.addEventListener('beforeunload', (event) => event.preventDefault(), options);
    return () => controller.abort();
  }, []);

  return targetPath && <DiscardDialog onConfirm={() => navigate(targetPath)} onClose={() => setTargetPath(null)} />;
}
