import type {Day, PhotoCredit} from '@village-walk/core';
import type {Flag, Instant} from '../db/columns';

export interface ProgrammeTables {
  savingsRates: {from: Day; yenPerStep: number};
  settings: {name: string; value: string};
  events: {
    id: string;
    title: string;
    startsAt: Instant;
    endsAt: Instant | null;
    placeName: string;
    description: string;
    published: Flag;
    /** `searchKey` of the title and place. */
    textKey: string;
  };
  cheers: {
    senderId: number;
    date: Day;
    recipientId: number;
    /** Whether the sender's name was shown when they cheered. */
    signed: Flag;
    sentAt: Instant;
  };
  tourStops: {
    order: number;
    nameJa: string;
    nameEn: string;
    captionJa: string;
    captionEn: string;
    cumulativeKm: number;
  };
  tourPhotos: PhotoCredit & {
    order: number;
    /** A digest of `jpeg`, so that each picture has an address of its own. */
    version: string;
    jpeg: Buffer;
  };
}
