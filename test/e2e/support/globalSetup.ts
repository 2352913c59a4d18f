import { startTemporaryStack } from '../../../dev/scripts/temporaryStack';

export default async function startStack() {
  const { previewUrl, stopStack } = await startTemporaryStack('development');
  process.env.PREVIEW_URL = previewUrl;
  return stopStack;
}
