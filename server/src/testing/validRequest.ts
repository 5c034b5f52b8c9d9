import {monthOf, shiftDay} from '@village-walk/core';
import {z} from 'zod';
import {ADMIN_PASSWORD} from './command';
import {PIN} from './fullTown';
import {PROFILE} from './site';

const LINK = 'https://example.com/';
const IN_BOTH_LANGUAGES = {ja: '文', en: 'Text'};

/** Values by field name, where a field's type does not tell what is valid. */
async function knownValues(db, {today, transferCode}, {url, routePath}) {
  const first = table => db.selectFrom(table).selectAll().executeTakeFirst();
  const [area, event, group, photo] = await Promise.all(
    ['areas', 'events', 'groups', 'tourPhotos'].map(first),
  );
  const walker = await db
    .selectFrom('walkers')
    .selectAll()
    .orderBy('id')
    .executeTakeFirst();
  const yesterday = shiftDay(today, -1);
  const tomorrow = shiftDay(today, 1);
  const resource = routePath.split('/')[1];
  return {
    ...PROFILE,
    id: {
      areas: area?.id,
      events: event?.id,
      groups: group?.id,
      'savings-rates': tomorrow,
      'tour-stops': 2,
      walkers: walker.userId,
    }[resource],
    areaId: area?.id,
    caption: IN_BOTH_LANGUAGES,
    code: resource === 'transfer' ? transferCode : group?.joinCode,
    cumulativeKm: 10,
    date: url === '/tour/start' ? today : yesterday,
    endsAt: `${today}T00:00:00+09:00`,
    entityId: walker.entityId,
    from: resource === 'savings-rates' ? tomorrow : yesterday,
    groupCode: group?.joinCode,
    month: monthOf(today),
    moveTo: 'outside',
    newPassword: ADMIN_PASSWORD,
    password: ADMIN_PASSWORD,
    photo: photo.jpeg.toString('base64'),
    photoCredit: {
      author: 'Town',
      licence: 'CC0',
      licenceUrl: LINK,
      sourceUrl: LINK,
    },
    pin: PIN,
    previous: 'false',
    privacyNotice: IN_BOTH_LANGUAGES,
    records: [
      {
        date: yesterday,
        steps: 1,
        startsAt: `${yesterday}T00:00:00+09:00`,
        endsAt: `${today}T00:00:00+09:00`,
      },
    ],
    scopeId: area?.id,
    scope: 'individual-area',
    startsAt: `${yesterday}T00:00:00+09:00`,
    to: today,
    today,
    userId: walker.userId,
    username: 'clerk',
    version: photo.version,
  };
}

function plainValue(schema) {
  const {type, minimum = 1, enum: choices} = schema.anyOf?.[0] ?? schema;
  return (
    choices?.[0] ??
    {string: 'sixteen-or-more-letters', boolean: true}[type] ??
    minimum
  );
}

/** The params, query and body of a request that `route` takes in a filled town. */
export async function validRequest(db, filled, route) {
  const known = await knownValues(db, filled, route);
  const request = {};
  for (const part of ['params', 'querystring', 'body']) {
    const schema = route.schema[part];
    const {properties = {}} = schema
      ? z.toJSONSchema(schema, {io: 'input'})
      : {};
    for (const [name, field] of Object.entries(properties)) {
      request[part] = {
        ...request[part],
        [name]: known[name] ?? plainValue(field),
      };
    }
  }
  return request;
}
