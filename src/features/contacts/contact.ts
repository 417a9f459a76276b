export interface Contact {
  userId: string;
  name: string;
  phone: string | null;
}
