import type { Timestamp } from './clock';
import type { DocumentLanguage } from './language';

/** The client details that print, copied into each document. */
export interface ClientSnapshot {
  name: string;
  email: string | null;
  address: string | null;
  taxId: string | null;
}

export interface ClientInput extends ClientSnapshot {
  id: string;
  /** When null, the profile's terms apply. */
  defaultTermsDays: number | null;
  /** When null, the profile's language applies. */
  language: DocumentLanguage | null;
}

export interface Client extends ClientInput {
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export function createClientSnapshot(source: ClientSnapshot): ClientSnapshot {
  return { name: source.name, email: source.email, address: source.address, taxId: source.taxId };
}
