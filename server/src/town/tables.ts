import type {Day} from '@village-walk/core';

export interface ProgrammeTables {
  savingsRates: {from: Day; yenPerStep: number};
}
