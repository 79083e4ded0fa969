import {fetchReport} from '../services/firebase/reports';
import {api} from './api';

const reportsApi = api.injectEndpoints({
  endpoints: build => ({
    getReport: build.query({
      query:
        reportId =>
        ({firebase}) =>
          fetchReport(firebase, reportId),
      providesTags: ['Reports'],
    }),
  }),
});

export const {useGetReportQuery} = reportsApi;
