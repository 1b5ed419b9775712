/** A create request that got no answer, and that the server may have stored. */
export interface CreateAttempt {
  idempotencyKey: string;
  inputHash: string;
}

export interface AttemptStorage {
  getAttempts(): CreateAttempt[];
  setAttempts(attempts: CreateAttempt[]): void;
}

export function createMemoryAttemptStorage(): AttemptStorage {
  let storedAttempts: CreateAttempt[] = [];
  return {
    getAttempts: () => storedAttempts,
    setAttempts(attempts) {
      storedAttempts = attempts;
    },
  };
}
