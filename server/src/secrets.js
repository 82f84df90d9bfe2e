import { hash, randomBytes, randomInt } from 'node:crypto';

// No 0, O, 1, I or L, which are mistaken for each other when read aloud or copied.
const CLEAR_CHARACTERS = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const newToken = () => randomBytes(32).toString('base64url');

export const digest = (data) => hash('sha256', data, 'base64url');

/** Random characters in groups, such as K7Q-42M for `readableCode(3, 3)`. */
export const readableCode = (...groups) =>
  groups
    .map((length) =>
      Array.from({ length }, () => CLEAR_CHARACTERS[randomInt(CLEAR_CHARACTERS.length)]).join(''),
    )
    .join('-');
