import { authRoutes } from './auth/routes';
import { catalogueRoutes } from './catalogue/routes';
import { codeRoutes } from './codes/routes';
import { diaryRoutes } from './diary/routes';
import { joinRoutes } from './join/routes';
import { listRoutes } from './lists/routes';
import { meRoutes } from './me/routes';
import { memberRoutes } from './members/routes';
import { offerRoutes } from './offers/routes';
import { recordRoutes } from './records/routes';
import { reminderRoutes } from './reminders/routes';
import { salesRoutes } from './sales/routes';
import { shopRoutes } from './shop/routes';
import { staffRoutes } from './staff/routes';

export const routes = [
  ...authRoutes,
  ...shopRoutes,
  ...staffRoutes,
  ...catalogueRoutes,
  ...memberRoutes,
  ...joinRoutes,
  ...diaryRoutes,
  ...salesRoutes,
  ...offerRoutes,
  ...codeRoutes,
  ...reminderRoutes,
  ...recordRoutes,
  ...listRoutes,
  ...meRoutes,
];
