export interface Failable {
  /** While true, calls reject and record nothing. */
  shouldFail: boolean;
}

export function runUnlessFailing<Result>(
  fake: Failable,
  methodName: string,
  operation: () => Result,
): Promise<Result> {
  if (fake.shouldFail) {
    return Promise.reject(new Error(`Simulated failure of ${methodName}`));
  }
  return Promise.resolve(operation());
}
