/** Returns a new, globally unique record id. */
export type IdGenerator = () => string;
