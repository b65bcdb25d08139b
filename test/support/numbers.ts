let issued = 0;

/** A Pakistani mobile number that no other test in this process has used. */
export function newNumber() {
  return `+92345${String(++issued).padStart(7, '0')}`;
}
