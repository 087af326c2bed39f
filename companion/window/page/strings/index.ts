import { en } from './en';
import { ru } from './ru';
import { uk } from './uk';

export const STRINGS = { en, ru, uk };
