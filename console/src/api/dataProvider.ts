import type {DataProvider} from 'react-admin';
import {request, withQuery} from './request';

// Few writes here are plain row edits, so each form sends its own request.
export const dataProvider = {
  getList: (resource, {pagination, filter}) =>
    request('GET', withQuery(resource, {...pagination, ...filter})),
  getMany: async (resource, {ids}) => ({
    data: await Promise.all(ids.map(id => request('GET', `${resource}/${id}`))),
  }),
} as DataProvider;
