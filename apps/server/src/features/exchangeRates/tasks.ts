import type { Task } from '../../jobs/jobs';
import { importRates } from './importRates';
import { loadEcbRates } from './loadEcbRates';

export const exchangeRateTasks: Task[] = [
  {
    name: 'import_rates',
    // The ECB publishes at about 16:00 Central European Time, which is 15:00 UTC in winter.
    schedule: '0 16 * * *',
    async runTask(dependencies) {
      const { ratesUrl } = dependencies.config;
      if (ratesUrl !== null) await importRates(dependencies, await loadEcbRates(ratesUrl));
    },
  },
];
