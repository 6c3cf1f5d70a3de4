/** Someone else, as far as the viewer may see them. */
export interface Person {
  id: string;
  name: string;
  title: string;
  company: string;
  bio: string;
  photoUrl: string | null;
  /** Their visibility withholds everything but the name. */
  nameOnly: boolean;
}

export interface PersonItem {
  person: Person;
}
