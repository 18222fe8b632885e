export { RootLayout as default } from '../features/session/RootLayout';
export { ErrorScreen as ErrorBoundary } from '../features/session/ErrorScreen';
