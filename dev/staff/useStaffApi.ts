/** The Officer panel's client of the real staff API. */
import axios, { type AxiosInstance } from 'axios';
import ReconnectingWebSocket from 'partysocket/ws';
import { useEffect, useMemo, useReducer, useState } from 'react';

export interface StaffApi {
  http: AxiosInstance;
  /** Increases with each socket frame, which makes `useStaffResource` load again. */
  revision: number;
}

export function useStaffApi(token: string): StaffApi {
  const [revision, incrementRevision] = useReducer(
    (current: number) => current + 1,
    0,
  );
  const http = useMemo(
    () =>
      axios.create({
        baseURL: '/api/staff',
        headers: { Authorization: `Bearer ${token}` },
      }),
    [token],
  );

  useEffect(() => {
    const socket = new ReconnectingWebSocket(
      `ws://${window.location.host}/api/staff/realtime`,
    );
    socket.onopen = () =>
      socket.send(JSON.stringify({ event: 'authenticate', data: { token } }));
    socket.onmessage = incrementRevision;
    return () => socket.close();
  }, [token]);

  return { http, revision };
}

/** Keeps the last response after a failed request; the next socket frame retries. */
export function useStaffResource<Data>(
  { http, revision }: StaffApi,
  path: string,
): Data | null {
  const [data, setData] = useState<Data | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    http.get<Data>(path, { signal: controller.signal }).then(
      response => setData(response.data),
      () => undefined,
    );
    return () => controller.abort();
  }, [http, path, revision]);

  return data;
}
