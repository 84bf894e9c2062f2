import { openBrowserAsync } from 'expo-web-browser';

export function isWebLink(url: string): boolean {
  return /^https?:\/\/\S+$/i.test(url);
}

/** Opens an http(s) link in the in-app browser. Any other scheme could launch another app, and is ignored. */
export function openLink(url: string): void {
  if (isWebLink(url)) void openBrowserAsync(url);
}
