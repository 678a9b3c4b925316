export interface Login {
  name: string;
  email: string;
}

/** The users of the server's demo data. */
export const DEMO_LOGINS: (Login & { description: string })[] = [
  {
    name: 'Dana Whitfield',
    email: 'dana@northside.example',
    description: 'Owner of Northside Plumbing, on Pro',
  },
  {
    name: 'Maya Ruiz',
    email: 'maya@northside.example',
    description: 'Member of Northside Plumbing',
  },
  {
    name: 'Jon Okafor',
    email: 'jon@northside.example',
    description: 'Member of Northside Plumbing',
  },
  {
    name: 'Priya Nair',
    email: 'priya@voltrepair.example',
    description: 'Owner of Volt Repair, at the free limit',
  },
  { name: 'Sam Carter', email: 'sam@newshop.example', description: 'No company yet' },
];
