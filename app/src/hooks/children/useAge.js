import { ageInWords } from '../../utils/childDisplay';
import { useToday } from '../useToday';

export const useAge = dateOfBirth => ageInWords(dateOfBirth, useToday());
