import axios, { type AxiosAdapter } from 'axios';
import { signInReply, type SignInReply } from '../../domain/wire';

const TIMEOUT_MS = 20_000;

export interface ServerSettings {
  serverUrl: string;
  /** Carries each request. Left out, it is the network. */
  transport?: AxiosAdapter;
}

export interface Server {
  signIn(idToken: string): Promise<SignInReply>;
}

export function createServer({ serverUrl, transport }: ServerSettings): Server {
  const http = axios.create({ baseURL: serverUrl, timeout: TIMEOUT_MS, adapter: transport });
  return {
    async signIn(idToken) {
      const { data } = await http.post('/auth/google', { idToken });
      return signInReply.parse(data);
    },
  };
}
