import { fold } from '@csm/contract/rules/folding';

interface Proof {
  lastName: string;
  birthDate: string;
}

export const sameProof = (one: Proof, other: Proof): boolean =>
  one.birthDate === other.birthDate && fold(one.lastName) === fold(other.lastName);
