export interface PickedContact {
  name: string;
  phones: string[];
  email: string;
  addressLine: string;
}

/** Opens the system's list of contacts, and gives only the one chosen: nothing if the user backs out. */
export type PickContact = () => Promise<PickedContact | 'refused' | undefined>;
