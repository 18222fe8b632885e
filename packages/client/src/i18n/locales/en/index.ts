import { accounts } from './accounts';
import { approvals } from './approvals';
import { auth } from './auth';
import { common } from './common';
import { desktop } from './desktop';
import { discounts } from './discounts';
import { errors } from './errors';
import { exportTexts } from './exports';
import { home } from './home';
import { invoices } from './invoices';
import { payees } from './payees';
import { payments } from './payments';
import { queries } from './queries';
import { runs } from './runs';
import { scan } from './scan';
import { settings } from './settings';
import { ui } from './ui';

export const translations = {
  accounts,
  approvals,
  auth,
  common,
  desktop,
  discounts,
  errors,
  exports: exportTexts,
  home,
  invoices,
  payees,
  payments,
  queries,
  runs,
  scan,
  settings,
  ui,
};
