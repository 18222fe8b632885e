import { baseApi } from '../../http/api';
import { postBookings } from './postBookings';

export const bankRoutes = {
  postBookings: baseApi.bank.postBookings.handler(async ({ input, context: { dependencies } }) => ({
    results: await postBookings(dependencies, input.records),
  })),
};
