/** An instant in ISO 8601 UTC form, such as `2027-03-01T09:30:00.000Z`. */
export type Timestamp = string;

export interface Clock {
  getCurrentTime: () => Date;
}

export function getTimestamp(clock: Clock): Timestamp {
  return clock.getCurrentTime().toISOString();
}
