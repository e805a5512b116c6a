import { ageInWords } from '../../../../rules/age.js';
import { useToday } from '../useToday';

export const useAge = dateOfBirth => ageInWords(dateOfBirth, useToday());
