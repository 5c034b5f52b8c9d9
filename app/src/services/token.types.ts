export interface TokenService {
  /** Null when there is none. Rejects when that cannot be told, as on a locked phone. */
  read(): Promise<string | null>;
  save(token: string): Promise<void>;
  clear(): Promise<void>;
}
