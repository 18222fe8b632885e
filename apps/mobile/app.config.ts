import type { ConfigContext } from 'expo/config';

/** Adds the server's address to app.json. It is fixed when the native app is built. */
export default function createAppConfig({ config }: ConfigContext): ConfigContext['config'] {
  const apiUrl = String(process.env.API_URL);
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(`API_URL is ${apiUrl}; expected the HTTPS address of the server, such as https://bank.example.com`);
  }
  return { ...config, extra: { ...config.extra, apiUrl } };
}
