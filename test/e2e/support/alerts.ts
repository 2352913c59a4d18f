import type { AxiosInstance } from 'axios';
import { randomUUID } from 'node:crypto';

/** Newest first. */
export async function listAlerts(officerApi: AxiosInstance) {
  return (await officerApi.get('/staff/alerts')).data.items;
}

export async function replyToLatestAlert(
  officerApi: AxiosInstance,
  body: string,
) {
  const [{ threadId }] = await listAlerts(officerApi);
  await officerApi.post(`/staff/threads/${threadId}/messages`, {
    id: randomUUID(),
    body,
  });
}

export async function resolveLatestAlert(officerApi: AxiosInstance) {
  const [{ id }] = await listAlerts(officerApi);
  await officerApi.post(`/staff/alerts/${id}/resolve`);
}
