import { serve } from '../../../scripts/serve';

export default async function serveExport() {
  const { url, server } = await serve('dist');
  process.env.APP_URL = url;
  return () => void server.close();
}
