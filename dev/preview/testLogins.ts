import axios from 'axios';
import type { SessionRead } from '../../src/api/generatedApi';

export interface TestLogins {
  travellers: { name: string; email: string; clientName: string }[];
  /** An operator has no `clientName`. */
  staff: { name: string; clientName: string | null; token: string }[];
}

export async function fetchTestLogins(): Promise<TestLogins> {
  return (await axios.get('/login-api/logins')).data;
}

export async function createTestSession(email: string): Promise<SessionRead> {
  return (await axios.post(`/login-api/logins/${encodeURIComponent(email)}`))
    .data;
}
