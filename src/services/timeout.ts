export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`Operation did not settle within timeoutMs ${timeoutMs}`);
  }
}

/** Settles as `operation` does, or rejects with `TimeoutError`. It does not cancel `operation`. */
export function applyTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeoutError(timeoutMs)), timeoutMs);
    operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
