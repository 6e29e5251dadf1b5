// The two lengths are coprime, so every pair occurs before any repeats.
const FIRST_NAMES =
  'Sofia Theo Amara Leo Priya Mateo Hana Omar Zoe Dev Imani Felix Noor Caleb Yuki Andre Lena Tariq Ines Owen Mei Kofi Clara'.split(
    ' ',
  );
const LAST_NAMES =
  'Reyes Walsh Nwosu Castillo Nair Silva Kim Haddad Fischer Kapoor Brooks Novak Rahman Turner Sato Dubois Larsen Osei Moreno'.split(
    ' ',
  );

export function getStudentName(index: number): string {
  return `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`;
}
