export const DEMO_PIN = '1234';
