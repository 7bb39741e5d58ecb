import { idParams } from '../api/fields';
import { route } from '../api/route';
import { searchRequest } from '../search/request';

export const exportRoutes = {
  search: route({
    method: 'POST',
    path: '/exports/search',
    summary: 'Every result of a search as CSV, in its order. More than 10,000 are refused.',
    body: searchRequest.omit({ limit: true, cursor: true, withTotal: true }),
    download: 'text/csv',
  }),
  follows: route({
    method: 'GET',
    path: '/exports/follows',
    summary: 'Everything the user follows as CSV, newest first',
    download: 'text/csv',
  }),
  bidDate: route({
    method: 'GET',
    path: '/projects/{id}/bid-event',
    summary: "A project's bid date as a calendar event",
    params: idParams,
    download: 'text/calendar',
  }),
  contact: route({
    method: 'GET',
    path: '/contacts/{id}/vcard',
    summary: 'A contact as a vCard',
    params: idParams,
    download: 'text/vcard',
  }),
};
