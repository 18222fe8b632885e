export { createDeviceKey } from '../../dev/deviceKey';
export { signInOnPhone } from '../../dev/headlessPhone';
