import axios from 'axios';
import forge from 'node-forge';

import type { Services } from '../platform/services';
import { type HostError, isHostError, UNEXPECTED_ERROR, UNREACHABLE_ERROR } from './HostError';
import type { HostRequest, Transport } from './transport';

const REQUEST_TIMEOUT_MS = 15_000;
// A reverse proxy in front of a stopped host answers with these.
const GATEWAY_STATUSES = [502, 503, 504];

type HostAddress = { baseUrl: string; deviceToken?: string };

function decodeErrorBody(data: unknown): unknown {
  if (!(data instanceof ArrayBuffer)) {
    return data;
  }
  try {
    return JSON.parse(forge.util.decodeUtf8(forge.util.createBuffer(data).getBytes()));
  } catch {
    return undefined;
  }
}

function convertError(error: unknown): HostError {
  if (axios.isCancel(error)) {
    return { code: 'cancelled', message: 'The request was cancelled.' };
  }
  const response = axios.isAxiosError(error) ? error.response : undefined;
  if (response === undefined) {
    return UNREACHABLE_ERROR;
  }
  const { status } = response;
  const body = decodeErrorBody(response.data);
  if (isHostError(body)) {
    return { code: body.code, message: body.message, status };
  }
  return GATEWAY_STATUSES.includes(status) ? UNREACHABLE_ERROR : { ...UNEXPECTED_ERROR, status };
}

export function createHostTransport(
  services: Pick<Services, 'http' | 'createSocket'>,
  { baseUrl, deviceToken }: HostAddress,
): Transport {
  return {
    async request<Result>({ body, timeoutMs, onDownloadProgress, ...request }: HostRequest) {
      try {
        const response = await services.http.request<Result>({
          ...request,
          baseURL: baseUrl,
          data: body,
          headers: deviceToken ? { Authorization: `Bearer ${deviceToken}` } : {},
          timeout: timeoutMs ?? REQUEST_TIMEOUT_MS,
          paramsSerializer: { indexes: null },
          onDownloadProgress:
            onDownloadProgress && (event => onDownloadProgress(event.loaded, event.total)),
        });
        return response.data;
      } catch (error) {
        throw convertError(error);
      }
    },

    openSocket(handlers) {
      const url = `${baseUrl.replace(/^http/, 'ws')}/events`;
      const socket = services.createSocket(url, deviceToken ?? '');
      socket.onopen = () => handlers.onOpen();
      socket.onmessage = event => handlers.onFrame(JSON.parse(event.data));
      socket.onclose = () => handlers.onClose();
      return {
        send: frame => socket.send(JSON.stringify(frame)),
        close() {
          socket.onopen = socket.onmessage = socket.onclose = null;
          socket.close();
        },
      };
    },
  };
}
