import { DEMO_PIN } from './demoPin';
import { getElement } from './getElement';

/** Binds a checkbox of the side panel to session storage, so that its value survives a reload. */
function bindSwitch(name: string): HTMLInputElement {
  const input = getElement(document, `input[name=${name}]`, HTMLInputElement);
  input.checked = sessionStorage.getItem(name) === 'true';
  input.addEventListener('change', () => sessionStorage.setItem(name, String(input.checked)));
  return input;
}

/** Starts the panel beside the phone frame, and returns the adapters that it controls. */
export function startSimulatorControls(deviceName: string) {
  getElement(document, '#device-name', HTMLElement).textContent = deviceName;
  getElement(document, '#demo-pin', HTMLElement).textContent = DEMO_PIN;
  getElement(document, '#simulator', HTMLElement).showPopover();
  const airplaneMode = bindSwitch('isAirplaneMode');
  const rooted = bindSwitch('isRooted');
  // The app reads the root state once, at start.
  rooted.addEventListener('change', () => location.reload());

  function subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
    const controller = new AbortController();
    const { signal } = controller;
    function reportConnectivity(): void {
      listener(navigator.onLine && !airplaneMode.checked);
    }
    addEventListener('online', reportConnectivity, { signal });
    addEventListener('offline', reportConnectivity, { signal });
    airplaneMode.addEventListener('change', reportConnectivity, { signal });
    reportConnectivity();
    return () => controller.abort();
  }

  return { isRooted: rooted.checked, subscribeToConnectivity };
}
