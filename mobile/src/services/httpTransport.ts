import type { AxiosAdapter } from 'axios';

export interface HttpTransport {
  baseUrl: string;
  adapter: AxiosAdapter;
}
