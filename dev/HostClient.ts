import { generateKeyPairSync } from 'node:crypto';

import axios, { type AxiosInstance } from 'axios';

import type { CardRead, PairResponse, ProjectList } from '../src/api/generated';
import type { DevelopmentHost } from './DevelopmentHost';

/** A paired HTTP client, which tests and benchmarks use as a second device. */
export class HostClient {
  readonly http: AxiosInstance;

  private constructor(
    baseURL: string,
    readonly token: string,
  ) {
    const headers = { Authorization: `Bearer ${token}` };
    this.http = axios.create({ baseURL, headers, proxy: false });
  }

  static async pair(host: DevelopmentHost): Promise<HostClient> {
    const { publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    const body = {
      code: await host.createPairingCode(),
      deviceName: 'Second device',
      devicePublicKey: publicKey.export({ type: 'spki', format: 'pem' }),
    };
    const { data } = await axios.post<PairResponse>(`${host.url}/pair`, body, { proxy: false });
    return new HostClient(host.url, data.deviceToken);
  }

  async getProjectId(name: string): Promise<string> {
    const { data } = await this.http.get<ProjectList>('/projects');
    return data.projects.find(project => project.name === name)!.id;
  }

  async createCard(
    projectId: string,
    title: string,
    description = '',
    agentName?: string,
  ): Promise<CardRead> {
    return (
      await this.http.post('/cards', { title, description, agentName }, { params: { projectId } })
    ).data;
  }

  async getCard(cardId: string): Promise<CardRead> {
    return (await this.http.get(`/cards/${cardId}`)).data;
  }

  async applyAction(card: CardRead, action: string): Promise<CardRead> {
    return (await this.http.post(`/cards/${card.id}/${action}`, { updatedAt: card.updatedAt }))
      .data;
  }
}
