import {newNumber} from './numbers';
import {clientOf} from './server';

/** A client for a clerk who has joined the owner's shop, with their member's `id`. */
export async function newClerk(server, owner, perms = {sell: true}) {
  const phone = newNumber();
  const {body} = await owner.post('/members', {phone, perms});
  return {...(await server.signedIn(phone)), id: body.id};
}

/** A client for a computer that is showing its QR code, with its session's `id` and `nonce`. */
export async function newComputer(server) {
  const {body} = await clientOf(server.url).post('/desktop/sessions');
  const client = clientOf(server.url, body.token);
  const status = async () => (await client.get('/desktop/session')).body.status;
  return {...client, ...body, status};
}

export async function linkedComputer(server, phone, memberId?) {
  const computer = await newComputer(server);
  await phone.post('/desktop/link', {nonce: computer.nonce, memberId});
  return computer;
}

/** What `toMatchObject` expects of a refused call. */
export const refusal = (status, code) => ({status, body: {code}});
