import { startProductionBrowserBuild } from '../../../dev/browser/startBrowserBuild.js';

/** Builds and serves the app once. Workers inherit its address through the environment. */
export default async function startSharedBuild() {
  const { url, close } = await startProductionBrowserBuild();
  process.env.E2E_APP_URL = url;
  return close;
}
