import { toPlainDigits } from './digits';

// What 1.0.0 stored for an unnamed person, in its ten languages. The catalogues may change; this list may not.
const UNNAMED = /^(?:Person|Persona|Personne|Pessoa|Участник|الشخص|व्यक्ति|メンバー|成员) ?(?:[1-9]|1\d|20)$/;

/** "Person 3" is not a name, whether it was typed, stored or imported. */
export const ownName = (name: string): string => (UNNAMED.test(toPlainDigits(name)) ? '' : name);
