import { serveBuild } from '../../../scripts/serveBuild';
import { startGitea } from '../../forge/gitea';

/** One forge and one file server for the whole run. Workers inherit their addresses. */
export default async function startServers() {
  const app = await serveBuild();
  const forge = await startGitea();
  process.env.TEST_APP_URL = app.url;
  process.env.TEST_FORGE_URL = forge.url;
  return () => Promise.all([app.stop(), forge.stop()]);
}
