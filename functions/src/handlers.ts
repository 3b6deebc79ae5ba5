import { accountHandlers } from './accounts/handlers';
import { cardHandlers } from './cards/handlers';
import { carParkHandlers } from './carParks/handlers';
import { carHandlers } from './cars/handlers';
import { companyHandlers } from './companies/handlers';
import type { Handlers } from './core/handler';
import { creditHandlers } from './credits/handlers';
import { dispatchHandlers } from './dispatch/handlers';
import { jobHandlers } from './jobs/handlers';
import { orderAdminHandlers } from './orderAdmin/handlers';
import { orderHandlers } from './orders/handlers';
import { priceHandlers } from './prices/handlers';
import { reportHandlers } from './reports/handlers';
import { searchHandlers } from './search/handlers';
import { serviceAreaHandlers } from './serviceAreas/handlers';
import { settingsHandlers } from './settings/handlers';

export const HANDLERS: Handlers = {
  ...accountHandlers,
  ...cardHandlers,
  ...carHandlers,
  ...carParkHandlers,
  ...companyHandlers,
  ...creditHandlers,
  ...dispatchHandlers,
  ...jobHandlers,
  ...orderAdminHandlers,
  ...orderHandlers,
  ...priceHandlers,
  ...reportHandlers,
  ...searchHandlers,
  ...serviceAreaHandlers,
  ...settingsHandlers,
};
