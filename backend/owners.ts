import {memberOfUser, userIdOf} from './members';
import type {Parts} from './parts';
import {signOutPhones} from './phones';

/** Gives an owner's place to a new number. They stay the same member, so their entries stay theirs. */
export function moveOwner(
  {db, now}: Pick<Parts, 'db' | 'now'>,
  oldPhone: string,
  newPhone: string,
): Promise<void> {
  return db.transaction().execute(async tx => {
    const oldUserId = await userIdOf(tx, oldPhone, now());
    const newUserId = await userIdOf(tx, newPhone, now());
    const owner = await memberOfUser(tx, oldUserId);
    if (owner?.role !== 'owner') throw new Error(`${oldPhone} owns no shop`);
    if (await memberOfUser(tx, newUserId))
      throw new Error(
        `${newPhone} already belongs to a shop, or is invited to one`,
      );

    await tx
      .updateTable('members')
      .set({userId: newUserId})
      .where('id', '=', owner.id)
      .execute();
    await signOutPhones(tx, 'userId', oldUserId);
    // Carriers reissue numbers, and whoever had this one before may still be signed in.
    await signOutPhones(tx, 'userId', newUserId);
  });
}
