export interface Credentials {
  userId: string;
  token: string;
}

export interface CredentialStorage {
  load(): Promise<Credentials | undefined>;
  save(credentials: Credentials): Promise<void>;
  clear(): Promise<void>;
}

export const CREDENTIALS_KEY = 'credentials';
