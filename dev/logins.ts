/** Test logins. Their codes are random, as everyone's are, and arrive in the preview and the terminal. */
export const LOGINS = {
  newNumber: {phone: '+923000000001', who: 'A new number, with no shop yet'},
  owner: {phone: '+923001234567', who: 'The owner of the sample shop'},
  clerk: {phone: '+923000000002', who: 'A clerk there, who may only sell'},
};
